<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#14171A</color>
    <color name="surface">#1F2327</color>
    <color name="text">#ECEDEE</color>
    <color name="secondary_text">#A0A7B0</color>
    <color name="border">#33383E</color>
    <color name="accent">#8DB8E2</color>
    <color name="danger">#F2A19B</color>
</resources>
