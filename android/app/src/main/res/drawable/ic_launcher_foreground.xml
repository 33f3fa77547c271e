<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of logo.xml. A launcher shows the central two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M13,32a19,19 0,1 0,38 0a19,19 0,1 0,-38 0zM25,29v6M32,24v16M39,28v8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
