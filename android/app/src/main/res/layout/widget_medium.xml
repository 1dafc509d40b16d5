<?xml version="1.0" encoding="utf-8"?>
<!-- WidgetRenderer.kt sizes the chart bitmap from these dimensions. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:orientation="horizontal"
  android:padding="@dimen/widget_margin">

  <LinearLayout
    android:layout_width="128dp"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <TextView
      android:id="@+id/title"
      style="@style/WidgetLabel"
      android:layout_width="match_parent"
      android:layout_height="wrap_content" />

    <TextView
      android:id="@+id/value"
      style="@style/WidgetValue"
      android:layout_width="match_parent"
      android:layout_height="50dp"
      android:autoSizeMaxTextSize="40sp"
      android:autoSizeMinTextSize="12sp"
      android:autoSizeTextType="uniform" />

    <FrameLayout
      android:layout_width="match_parent"
      android:layout_height="0dp"
      android:layout_weight="1">

      <TextView
        android:id="@+id/change"
        style="@style/WidgetLabel"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:paddingBottom="3dp"
        android:paddingLeft="9dp"
        android:paddingRight="9dp"
        android:paddingTop="3dp" />
    </FrameLayout>

    <TextView
      android:id="@+id/footer"
      style="@style/WidgetFooter"
      android:layout_width="match_parent"
      android:layout_height="wrap_content" />

    <TextView
      android:id="@+id/stale_footer"
      style="@style/WidgetStaleFooter"
      android:layout_width="match_parent"
      android:layout_height="wrap_content" />
  </LinearLayout>

  <ImageView
    android:id="@+id/chart"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_marginLeft="8dp"
    android:layout_marginTop="12dp"
    android:layout_weight="1"
    android:importantForAccessibility="no"
    android:scaleType="fitXY" />
</LinearLayout>
