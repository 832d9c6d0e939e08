<resources>
    <color name="canvas">#F4F5F7</color>
    <color name="accent_text">#4F46E5</color>
    <color name="icon_background">#4F46E5</color>
</resources>
