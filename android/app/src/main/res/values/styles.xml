<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="colorAccent">@color/accent</item>
  </style>

  <style name="LaunchTheme" parent="@style/AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>

  <style name="WidgetConfigurationTheme" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
    <item name="android:windowBackground">@drawable/widget_background</item>
    <item name="android:windowNoTitle">true</item>
  </style>

  <!-- Launchers do not load an app's fonts, so widgets use the system's. -->
  <style name="WidgetDetail">
    <item name="android:ellipsize">end</item>
    <item name="android:textColor">@color/secondary_text</item>
    <item name="android:textSize">12sp</item>
  </style>

  <style name="WidgetLabel" parent="@style/WidgetDetail">
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:maxLines">1</item>
  </style>

  <style name="WidgetHeadline" parent="@style/WidgetLabel">
    <item name="android:textColor">@color/text</item>
    <item name="android:textSize">16sp</item>
  </style>

  <!-- The time is at the end, and must outlast a long project name. -->
  <style name="WidgetFooter" parent="@style/WidgetDetail">
    <item name="android:ellipsize">middle</item>
    <item name="android:singleLine">true</item>
    <item name="android:textSize">11sp</item>
  </style>

  <style name="WidgetStaleFooter" parent="@style/WidgetDetail">
    <item name="android:maxLines">2</item>
    <item name="android:textColor">@color/warning</item>
    <item name="android:textSize">11sp</item>
  </style>

  <style name="WidgetValue">
    <item name="android:gravity">center_vertical</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/text</item>
    <item name="android:textSize">26sp</item>
    <item name="android:textStyle">bold</item>
  </style>
</resources>
