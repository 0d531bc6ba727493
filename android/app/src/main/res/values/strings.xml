<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">AppealBinder</string>

    <string name="widget_name">Appeal deadline</string>
    <string name="widget_description">Counts down to your nearest open appeal deadline.</string>
    <string name="widget_title">%1$d appeal</string>
    <string name="widget_due">Due %1$s</string>
    <string name="widget_countdown_description">%1$s, %2$s, deadline %3$s</string>
    <string name="widget_upgrade">Upgrade to show countdown</string>
    <string name="widget_no_deadline">No open deadline</string>
    <string name="widget_open_app">Open AppealBinder to update</string>

    <!-- Shown only in the launcher's widget picker. -->
    <string name="widget_preview_title">Your appeal</string>
    <string name="widget_preview_figure">23</string>
    <string name="widget_preview_unit">days left</string>
</resources>
