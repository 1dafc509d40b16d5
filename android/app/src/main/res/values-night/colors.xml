<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/colors.ts. -->
<resources>
  <color name="background">#0B1014</color>
  <color name="surface">#131A20</color>
  <color name="text">#F2F6F8</color>
  <color name="secondary_text">#9BAAB6</color>
  <color name="accent">#35D99A</color>
  <color name="blue">#6CB2FF</color>
  <color name="violet">#B49BFF</color>
  <color name="pink">#FF8FB8</color>
  <color name="warning">#F5B94A</color>
  <color name="accent_tint">#1F35D99A</color>
  <color name="warning_tint">#1FF5B94A</color>
  <color name="neutral_tint">#1F9BAAB6</color>
</resources>
