{% load i18n document_filters %}
<div class="signatures">
  <h2>{% translate "Signatures" %}</h2>
  <p class="muted">{% translate "By signing, the parties agree to the terms above." %}</p>
  <table>
    {% translate "Landlord" as role %}{% include "leases/signature_row.html" with name=landlord_name %}
    {% translate "Tenant" as role %}{% for name in tenant_names %}{% include "leases/signature_row.html" %}{% endfor %}
  </table>
</div>
