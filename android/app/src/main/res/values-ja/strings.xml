<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="pinboard">ピンボード</string>
    <string name="quick_note">クイックメモ</string>
    <string name="widget_description">ピン留めしたページやクイックメモをすぐに開けます。</string>
    <string name="widget_empty">エディタのピンボタンからページをピン留めできます</string>
    <string name="sample_pin_ideas">アイデア</string>
    <string name="sample_pin_reading">読書メモ</string>
    <string name="sample_pin_shopping">買い物リスト</string>
    <string name="sample_pin_trip">旅行の計画</string>
</resources>
