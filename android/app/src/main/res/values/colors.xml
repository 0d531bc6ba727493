<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="header_start">#2563EB</color>
    <color name="header_end">#1E40AF</color>
    <color name="urgent_start">#DC2626</color>
    <color name="urgent_end">#991B1B</color>
    <color name="surface">#FFFFFF</color>
    <color name="border">#E5E9F2</color>
    <color name="text">#111827</color>
    <color name="text_secondary">#566072</color>
    <color name="primary">#1D4ED8</color>
    <color name="primary_tint">#E6EEFF</color>
    <color name="urgent">#DC2626</color>
</resources>
