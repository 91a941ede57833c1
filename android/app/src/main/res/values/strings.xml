<resources>
    <string name="app_name">Dosewarden</string>
</resources>
