<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <!-- The insets draw a 36dp button inside its 48dp touch target. -->
    <item
        android:bottom="6dp"
        android:top="6dp">
        <shape>
            <solid android:color="@color/accent" />
            <corners android:radius="18dp" />
        </shape>
    </item>
</ripple>
