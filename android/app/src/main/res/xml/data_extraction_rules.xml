<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only what is included is backed up: the user database and its journal. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="user-data/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="user-data/" />
    </device-transfer>
</data-extraction-rules>
