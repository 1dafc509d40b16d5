<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:height="108dp"
  android:viewportHeight="96"
  android:viewportWidth="96"
  android:width="108dp">

  <path
    android:pathData="M33.5,35.5h19M33.5,60.5h12"
    android:strokeColor="@color/logo_dim_row"
    android:strokeLineCap="round"
    android:strokeWidth="7" />

  <path
    android:pathData="M33.5,48h29"
    android:strokeColor="@color/logo_lit_row"
    android:strokeLineCap="round"
    android:strokeWidth="7" />
</vector>
