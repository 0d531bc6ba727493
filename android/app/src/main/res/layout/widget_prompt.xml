<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <ImageView
        android:id="@+id/prompt_icon"
        android:layout_width="40dp"
        android:layout_height="40dp"
        android:background="@drawable/widget_icon_tile"
        android:importantForAccessibility="no"
        android:scaleType="center"
        android:src="@drawable/ic_widget_refresh" />

    <TextView
        android:id="@+id/prompt_message"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="15sp"
        android:gravity="bottom"
        android:maxLines="3"
        android:text="@string/widget_open_app"
        android:textColor="@color/text" />
</LinearLayout>
