<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#081820</color>
    <color name="app_primary">#5FD4EA</color>
</resources>
