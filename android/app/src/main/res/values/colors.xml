<resources>
    <color name="app_background">#F6F8F9</color>
    <color name="app_primary">#007C78</color>
</resources>
