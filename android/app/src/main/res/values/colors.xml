<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F6F4EF</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#1F2328</color>
    <color name="secondary_text">#5F6670</color>
    <color name="border">#E0DCD3</color>
    <color name="accent">#2B5C8A</color>
    <color name="danger">#B3261E</color>
    <color name="ripple">#40808890</color>
    <color name="icon_background">#2B5C8A</color>
</resources>
