<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M54 82C46 73 33 61 33 48a21 21 0 0 1 42 0C75 61 62 73 54 82ZM41.5 43.5l8 -7v4.5h7a8.5 8.5 0 0 1 0 17h-9v-5h9a3.5 3.5 0 0 0 0 -7h-7v4.5Z" />
    </group>
</vector>
