<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.4" android:scaleY="1.4">
        <path
            android:pathData="@string/logo_shackle_path"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6.5" />
        <path
            android:pathData="@string/logo_body_path"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd" />
    </group>
</vector>
