<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until the app has published a document. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:orientation="vertical"
  android:padding="@dimen/widget_margin">

  <ImageView
    android:layout_width="40dp"
    android:layout_height="40dp"
    android:background="@drawable/widget_tint_accent"
    android:importantForAccessibility="no"
    android:padding="10dp"
    android:src="@drawable/widget_icon_waiting" />

  <FrameLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1" />

  <TextView
    style="@style/WidgetHeadline"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:text="@string/widget_open_app" />

  <TextView
    style="@style/WidgetDetail"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:maxLines="3"
    android:text="@string/widget_setup_detail" />
</LinearLayout>
