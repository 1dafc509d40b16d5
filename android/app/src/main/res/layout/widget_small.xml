<?xml version="1.0" encoding="utf-8"?>
<!-- WidgetRenderer.kt sizes the chart bitmap from these dimensions. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:orientation="vertical"
  android:paddingBottom="@dimen/widget_margin"
  android:paddingRight="@dimen/widget_margin"
  android:paddingTop="@dimen/widget_margin">

  <TextView
    android:id="@+id/title"
    style="@style/WidgetLabel"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginLeft="@dimen/widget_margin" />

  <TextView
    android:id="@+id/value"
    style="@style/WidgetValue"
    android:layout_width="match_parent"
    android:layout_height="38dp"
    android:layout_marginLeft="@dimen/widget_margin"
    android:autoSizeMaxTextSize="30sp"
    android:autoSizeMinTextSize="12sp"
    android:autoSizeTextType="uniform" />

  <ImageView
    android:id="@+id/chart"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:importantForAccessibility="no"
    android:scaleType="fitXY" />

  <TextView
    android:id="@+id/footer"
    style="@style/WidgetFooter"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginLeft="@dimen/widget_margin"
    android:layout_marginTop="5dp" />

  <TextView
    android:id="@+id/stale_footer"
    style="@style/WidgetStaleFooter"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginLeft="@dimen/widget_margin"
    android:layout_marginTop="5dp" />
</LinearLayout>
