<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <include layout="@layout/widget_header" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:layout_marginTop="2dp">

        <GridView
            android:id="@+id/widget_pins"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:horizontalSpacing="@dimen/widget_pin_spacing"
            android:listSelector="@android:color/transparent"
            android:numColumns="2"
            android:verticalSpacing="@dimen/widget_pin_spacing" />

        <TextView
            android:id="@+id/widget_empty"
            style="@style/WidgetPin"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:gravity="center"
            android:maxLines="3"
            android:text="@string/widget_empty"
            android:textColor="@color/secondary_text" />
    </FrameLayout>
</LinearLayout>
