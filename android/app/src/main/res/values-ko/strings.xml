<resources>
    <string name="app_name">동네예정</string>
</resources>
