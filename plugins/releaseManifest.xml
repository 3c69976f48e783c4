<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- Sync writes to a directory that the cloud provider's own app uploads, so Afterword needs no network. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <!-- expo-image-picker needs this to open the camera, on Android 9 and earlier only. -->
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:node="replace" />
</manifest>
