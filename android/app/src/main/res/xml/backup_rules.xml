<?xml version="1.0" encoding="utf-8"?>
<!-- The Android 11 form of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="appealbinder.db" />
    <include domain="file" path="appealbinder.db-journal" />
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-shm" />
    <include domain="database" path="AsyncStorage-wal" />
    <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
