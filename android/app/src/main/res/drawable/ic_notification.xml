<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of logo.xml. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-9">
        <path
            android:pathData="M13,32a19,19 0,1 0,38 0a19,19 0,1 0,-38 0zM25,29v6M32,24v16M39,28v8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
