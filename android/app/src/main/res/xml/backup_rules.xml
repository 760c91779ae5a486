<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only what is included is backed up: the user database and its journal. -->
<full-backup-content>
    <include domain="file" path="user-data/" />
</full-backup-content>
