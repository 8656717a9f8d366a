<?xml version="1.0" encoding="utf-8"?>
<!--
    Nothing is copied to another device. The credentials (RN_ENCRYPTED_STORAGE_SHARED_PREF.xml)
    are unreadable without this device's key, and the records cannot sync without them.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
