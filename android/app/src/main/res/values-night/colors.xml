<resources>
    <color name="foreground">#F1F3F8</color>
    <color name="surface">#11151F</color>
</resources>
