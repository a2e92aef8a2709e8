<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Kaishi</string>
    <string name="pinboard">Pinboard</string>
    <string name="quick_note">Quick note</string>
    <string name="widget_description">Open a pinned page or write a quick note.</string>
    <string name="widget_empty">Pin pages from the editor\'s pin button</string>
    <string name="sample_pin_ideas">Ideas</string>
    <string name="sample_pin_reading">Reading list</string>
    <string name="sample_pin_shopping">Shopping list</string>
    <string name="sample_pin_trip">Trip plans</string>
</resources>
