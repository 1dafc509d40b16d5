<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Rowlight</string>

  <string name="widget_small_label">Small chart</string>
  <string name="widget_medium_label">Medium chart</string>
  <string name="widget_description">A metric or query chart from your project</string>
  <string name="widget_open_app">Open Rowlight</string>
  <string name="widget_setup_detail">Set up a widget in the app</string>
  <string name="widget_configuration_title">Choose a widget</string>
  <string name="widget_configuration_empty">You have no saved widgets yet. Create one in Rowlight, then add it to your home screen.</string>
</resources>
