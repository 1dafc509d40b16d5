<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:height="24dp"
  android:viewportHeight="24"
  android:viewportWidth="24"
  android:width="24dp">

  <path
    android:pathData="M12,3.5L21.5,20H2.5zM12,10v4M12,17v0.1"
    android:strokeColor="@color/warning"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
