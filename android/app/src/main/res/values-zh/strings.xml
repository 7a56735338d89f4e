<resources>
    <string name="app_name">住行记</string>
</resources>
