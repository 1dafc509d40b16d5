<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:orientation="vertical"
  android:paddingBottom="12dp"
  android:paddingLeft="24dp"
  android:paddingRight="24dp"
  android:paddingTop="12dp">

  <TextView
    android:id="@+id/title"
    style="@style/WidgetHeadline"
    android:layout_width="match_parent"
    android:layout_height="wrap_content" />

  <TextView
    android:id="@+id/project"
    style="@style/WidgetDetail"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:maxLines="1"
    android:textSize="14sp" />
</LinearLayout>
