<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- Play Billing merges this in. Purchases and speech downloads run in other processes. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
