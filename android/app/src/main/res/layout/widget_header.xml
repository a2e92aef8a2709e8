<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:drawableStart="@drawable/widget_icon_pin"
        android:drawablePadding="6dp"
        android:fontFamily="sans-serif-medium"
        android:paddingStart="4dp"
        android:paddingEnd="4dp"
        android:text="@string/pinboard"
        android:textSize="16sp" />

    <TextView
        android:id="@+id/widget_note"
        style="@style/WidgetText"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:background="@drawable/widget_button_background"
        android:drawableStart="@drawable/widget_icon_note"
        android:drawablePadding="6dp"
        android:fontFamily="sans-serif-medium"
        android:paddingStart="12dp"
        android:paddingEnd="14dp"
        android:text="@string/quick_note"
        android:textColor="@color/surface" />
</LinearLayout>
