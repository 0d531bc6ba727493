<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="header_start">#1E40AF</color>
    <color name="header_end">#172554</color>
    <color name="urgent_start">#B91C1C</color>
    <color name="urgent_end">#7F1D1D</color>
    <color name="surface">#162033</color>
    <color name="border">#273450</color>
    <color name="text">#F1F5F9</color>
    <color name="text_secondary">#A3B0C6</color>
    <color name="primary">#93B8FF</color>
    <color name="primary_tint">#1B2F5C</color>
    <color name="urgent">#F87171</color>
</resources>
