<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_gradient"
    android:orientation="vertical">

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Title"
        android:layout_width="match_parent"
        android:layout_height="20dp"
        android:text="@string/widget_preview_title"
        android:textColor="@android:color/white" />

    <TextView
        android:id="@+id/figure"
        style="@style/WidgetText.Figure"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="bottom"
        android:text="@string/widget_preview_figure"
        android:textColor="@android:color/white" />

    <TextView
        android:id="@+id/unit"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="22dp"
        android:autoSizeMaxTextSize="15sp"
        android:text="@string/widget_preview_unit"
        android:textColor="@android:color/white" />
</LinearLayout>
