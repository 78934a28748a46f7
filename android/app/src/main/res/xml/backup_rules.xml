<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Keep in step with data_extraction_rules.xml and CollectionBackupAgent. -->
<full-backup-content>
    <include domain="file" path="async-storage" />
    <include domain="file" path="media" />
</full-backup-content>
