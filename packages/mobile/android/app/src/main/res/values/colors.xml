<resources>
    <color name="primary">#0761E0</color>
    <color name="accent">#0761E0</color>
    <color name="window_background">#FCFCFC</color>
</resources>
