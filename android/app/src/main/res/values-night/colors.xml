<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as COLORS.dark in src/theme/colors.js. -->
<resources>
    <color name="background">#0D1117</color>
    <color name="primary">#2EE6A6</color>
</resources>
