<resources>
    <color name="accent">#6CB2FF</color>
    <color name="window_background">#1C1C1E</color>
</resources>
