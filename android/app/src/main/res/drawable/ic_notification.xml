<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M2.9 15.6V14.7C2.9 10.8 5.1 7.5 8.45 6.1V10.9A0.575 0.575 0 0 0 9.6 10.9V4.7A1.35 1.35 0 0 1 10.95 3.35H13.05A1.35 1.35 0 0 1 14.4 4.7V10.9A0.575 0.575 0 0 0 15.55 10.9V6.1C18.9 7.5 21.1 10.8 21.1 14.7V15.6ZM2.2 16.8H21.8A1.2 1.2 0 0 1 22.2 19.1C19 20.1 15.6 20.65 12 20.65S5 20.1 1.8 19.1A1.2 1.2 0 0 1 2.2 16.8Z" />
</vector>
