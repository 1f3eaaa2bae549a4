<resources>
    <string name="app_name">Dongne Yejeong</string>
</resources>
