<resources>
    <color name="primary">#3DD6A0</color>
    <color name="background">#0B1220</color>
</resources>
