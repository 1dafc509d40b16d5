<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:height="24dp"
  android:viewportHeight="24"
  android:viewportWidth="24"
  android:width="24dp">

  <path
    android:pathData="M12,3a9,9 0,0 1,0 18a9,9 0,0 1,0 -18zM12,7.5V12l3,2"
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
