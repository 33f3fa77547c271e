<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of src/components/Logo. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/accent"
        android:pathData="M20,0h24a20,20 0,0 1,20 20v24a20,20 0,0 1,-20 20h-24a20,20 0,0 1,-20 -20v-24a20,20 0,0 1,20 -20z" />
    <path
        android:pathData="M13,32a19,19 0,1 0,38 0a19,19 0,1 0,-38 0zM25,29v6M32,24v16M39,28v8"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
</vector>
