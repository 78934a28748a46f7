<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Anything not listed, such as Firebase's identifiers, is left out. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage" />
        <include domain="file" path="media" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage" />
        <include domain="file" path="media" />
    </device-transfer>
</data-extraction-rules>
