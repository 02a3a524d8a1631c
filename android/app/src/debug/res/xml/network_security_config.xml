<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds reach Metro over HTTP, and trust the local CA of `npm run dev` once it is installed. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
