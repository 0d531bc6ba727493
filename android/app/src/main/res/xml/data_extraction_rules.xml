<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- Photos are omitted: above 25 MB, Android skips the whole cloud backup, records included. -->
    <cloud-backup>
        <include domain="file" path="appealbinder.db" />
        <include domain="file" path="appealbinder.db-journal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-shm" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="appealbinder.db" />
        <include domain="file" path="appealbinder.db-journal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-shm" />
        <include domain="database" path="AsyncStorage-wal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
