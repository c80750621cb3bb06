<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#0A121E</color>
    <color name="primary">#E6BC6E</color>
</resources>
