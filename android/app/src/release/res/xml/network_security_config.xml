<network-security-config>
  <!-- The Cairo and Saudi stations redirect from HTTPS to plain HTTP. -->
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="true">radiojar.com</domain>
  </domain-config>
</network-security-config>
