<?xml version="1.0" encoding="utf-8"?>
<!-- The 3-hour updatePeriodMillis is a fallback for a midnight alarm that the system drops. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:description="@string/widget_description"
    android:initialKeyguardLayout="@layout/widget_prompt"
    android:initialLayout="@layout/widget_prompt"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/widget_small"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="10800000"
    android:widgetCategory="home_screen|keyguard"
    tools:targetApi="31" />
