<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    tools:ignore="UseAppTint">

    <FrameLayout
        android:layout_width="104dp"
        android:layout_height="match_parent">

        <ImageView
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_ring_track" />

        <ImageView
            android:id="@+id/arc"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:importantForAccessibility="no"
            android:tint="@color/primary" />

        <ImageView
            android:id="@+id/arc_urgent"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:importantForAccessibility="no"
            android:tint="@color/urgent" />

        <LinearLayout
            android:layout_width="60dp"
            android:layout_height="wrap_content"
            android:layout_gravity="center"
            android:orientation="vertical">

            <TextView
                android:id="@+id/figure"
                style="@style/WidgetText.Figure"
                android:layout_width="match_parent"
                android:layout_height="34dp"
                android:gravity="center"
                android:textColor="@color/primary" />

            <TextView
                android:id="@+id/figure_urgent"
                style="@style/WidgetText.Figure"
                android:layout_width="match_parent"
                android:layout_height="34dp"
                android:gravity="center"
                android:textColor="@color/urgent" />

            <TextView
                android:id="@+id/unit"
                style="@style/WidgetText"
                android:layout_width="match_parent"
                android:layout_height="16dp"
                android:autoSizeMaxTextSize="12sp"
                android:gravity="center_horizontal" />
        </LinearLayout>
    </FrameLayout>

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="16dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/title"
            style="@style/WidgetText.Title"
            android:layout_width="match_parent"
            android:layout_height="20dp"
            android:gravity="bottom" />

        <TextView
            android:id="@+id/due"
            style="@style/WidgetText.Figure"
            android:layout_width="match_parent"
            android:layout_height="34dp"
            android:autoSizeMaxTextSize="22sp"
            android:gravity="center_vertical"
            android:textColor="@color/text" />

        <TextView
            android:id="@+id/weekday"
            style="@style/WidgetText"
            android:layout_width="match_parent"
            android:layout_height="22dp"
            android:autoSizeMaxTextSize="13sp" />
    </LinearLayout>
</LinearLayout>
