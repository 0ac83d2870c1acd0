<?xml version="1.0" encoding="utf-8"?>
<!-- The loaf and its clock, in the one colour that the status bar allows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="160"
  android:viewportHeight="160">
  <path
    android:fillColor="#FFFFFFFF"
    android:fillType="evenOdd"
    android:pathData="M10,104 C10,62 41,30 80,30 C119,30 150,62 150,104 C150,122 140,130 124,130 L36,130 C20,130 10,122 10,104 Z M46,84 A34,34 0 1,0 114,84 A34,34 0 1,0 46,84 Z" />
  <path
    android:pathData="M80,66 L80,84 L93,93"
    android:strokeWidth="11"
    android:strokeColor="#FFFFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round" />
</vector>
