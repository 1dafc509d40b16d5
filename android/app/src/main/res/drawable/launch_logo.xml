<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:height="96dp"
  android:viewportHeight="64"
  android:viewportWidth="64"
  android:width="96dp">

  <path
    android:fillColor="@color/logo_background"
    android:pathData="M18,0h28a18,18 0,0 1,18 18v28a18,18 0,0 1,-18 18h-28a18,18 0,0 1,-18 -18v-28a18,18 0,0 1,18 -18z" />

  <path
    android:pathData="M17.5,19.5h19M17.5,44.5h12"
    android:strokeColor="@color/logo_dim_row"
    android:strokeLineCap="round"
    android:strokeWidth="7" />

  <path
    android:pathData="M17.5,32h29"
    android:strokeColor="@color/logo_lit_row"
    android:strokeLineCap="round"
    android:strokeWidth="7" />
</vector>
