<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/colors.ts. -->
<resources>
  <color name="background">#F4F7F6</color>
  <color name="surface">#FFFFFF</color>
  <color name="text">#0E1714</color>
  <color name="secondary_text">#55655F</color>
  <color name="accent">#07734B</color>
  <color name="blue">#1D63C4</color>
  <color name="violet">#6B46D9</color>
  <color name="pink">#B8326B</color>
  <color name="warning">#8A5A00</color>
  <color name="accent_tint">#1F07734B</color>
  <color name="warning_tint">#1F8A5A00</color>
  <color name="neutral_tint">#1F55655F</color>

  <color name="logo_background">#07180F</color>
  <color name="logo_dim_row">#185C41</color>
  <color name="logo_lit_row">#35D99A</color>
</resources>
