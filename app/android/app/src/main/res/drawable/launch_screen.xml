<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/accent" />
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_mark" />
    </item>
</layer-list>
