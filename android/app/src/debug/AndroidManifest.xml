<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only debug builds connect to anything: the Metro server. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
