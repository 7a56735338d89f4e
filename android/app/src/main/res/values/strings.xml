<resources>
    <string name="app_name">Zhuxing</string>
</resources>
