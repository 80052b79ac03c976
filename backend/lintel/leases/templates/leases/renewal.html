{% extends "leases/base.html" %}
{% load i18n document_filters %}
{% block title %}{% translate "Lease renewal" %}{% endblock %}
{% block terms %}
  <h2 class="numbered">{% translate "Term" %}</h2>
  <p>
    {% if lease.end_date %}{% blocktranslate with start_date=lease.start_date|format_date end_date=lease.end_date|format_date %}The lease that began on {{ start_date }} continues until {{ end_date }}.{% endblocktranslate %}
    {% else %}{% blocktranslate with start_date=lease.start_date|format_date %}The lease that began on {{ start_date }} continues until either party lawfully ends it.{% endblocktranslate %}{% endif %}
  </p>
  <h2 class="numbered">{% translate "Rent" %}</h2>
  <p>
    {% include "leases/rent.html" with rent=terms.amount tax_percent=terms.tax_percent %}
    {% blocktranslate with date=rent_start_date|format_date %}This applies from the rent due on {{ date }}.{% endblocktranslate %}
  </p>
  <h2 class="numbered">{% translate "Other terms" %}</h2>
  <p>{% translate "All other terms of the lease stay the same, and any deposit held carries over." %}</p>
  {% include "leases/signatures.html" %}
{% endblock %}
