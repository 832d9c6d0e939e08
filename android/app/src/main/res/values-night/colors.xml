<resources>
    <color name="canvas">#0C111D</color>
    <color name="accent_text">#A5B4FC</color>
</resources>
