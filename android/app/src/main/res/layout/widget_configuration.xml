<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:orientation="vertical"
  android:paddingBottom="16dp"
  android:paddingTop="24dp">

  <TextView
    style="@style/WidgetHeadline"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:paddingBottom="12dp"
    android:paddingLeft="24dp"
    android:paddingRight="24dp"
    android:text="@string/widget_configuration_title"
    android:textSize="22sp" />

  <ListView
    android:id="@+id/widget_list"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:divider="@null" />

  <LinearLayout
    android:id="@+id/empty_state"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:paddingLeft="24dp"
    android:paddingRight="24dp">

    <TextView
      style="@style/WidgetDetail"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:text="@string/widget_configuration_empty"
      android:textSize="14sp" />

    <Button
      android:id="@+id/open_app"
      style="?android:attr/borderlessButtonStyle"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_gravity="end"
      android:layout_marginTop="12dp"
      android:text="@string/widget_open_app"
      android:textAllCaps="false"
      android:textColor="@color/accent" />
  </LinearLayout>
</LinearLayout>
