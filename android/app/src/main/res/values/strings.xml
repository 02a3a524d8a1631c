<resources>
    <string name="app_name">Khayal</string>
</resources>
