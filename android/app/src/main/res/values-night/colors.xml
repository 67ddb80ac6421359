<resources>
    <color name="app_background">#071417</color>
    <color name="app_primary">#2DD9CE</color>
</resources>
