<?xml version="1.0" encoding="utf-8"?>
<resources>
  <dimen name="widget_margin">14dp</dimen>
  <dimen name="widget_radius">20dp</dimen>
</resources>
