<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F0FAFB</color>
    <color name="app_primary">#0E7490</color>
    <color name="logo_background">#0E7490</color>
</resources>
