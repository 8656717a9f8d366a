<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.667" android:scaleY="0.667">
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
