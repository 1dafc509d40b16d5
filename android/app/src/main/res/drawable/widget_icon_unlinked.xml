<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:height="24dp"
  android:viewportHeight="24"
  android:viewportWidth="24"
  android:width="24dp">

  <path
    android:pathData="M12,6l1,-1a4.24,4.24 0,0 1,6 6l-1,1M12,18l-1,1a4.24,4.24 0,0 1,-6 -6l1,-1M4,4l16,16"
    android:strokeColor="@color/warning"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
