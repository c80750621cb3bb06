<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#FAF9FC</color>
    <color name="primary">#122A47</color>
</resources>
