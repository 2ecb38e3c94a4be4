<resources>
    <string name="app_name">Team Case</string>
</resources>
