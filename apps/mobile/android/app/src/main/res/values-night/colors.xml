<resources>
    <color name="accent">#8AB4FF</color>
    <color name="background">#0B0E13</color>
</resources>
