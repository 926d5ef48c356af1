<!-- Copies of src/theme/themes.ts, for views that Android draws without JavaScript. -->
<resources>
    <color name="brand">#0B57D0</color>
    <color name="accent">#0B57D0</color>
    <color name="background">#F1F3F7</color>
</resources>
