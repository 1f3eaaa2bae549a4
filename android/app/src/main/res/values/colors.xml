<resources>
    <color name="foreground">#172036</color>
    <color name="icon_background">#172036</color>
    <color name="surface">#FFFFFF</color>
</resources>
