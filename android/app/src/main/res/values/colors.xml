<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as COLORS.light in src/theme/colors.js. -->
<resources>
    <color name="background">#F8FAFC</color>
    <color name="primary">#1560D4</color>
</resources>
