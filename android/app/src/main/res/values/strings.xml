<resources>
    <string name="app_name">Hourtag</string>
</resources>
