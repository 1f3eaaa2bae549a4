<resources>
    <string name="app_name">DongneYejeong</string>
</resources>
