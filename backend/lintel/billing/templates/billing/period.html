{% load i18n document_filters %}
{% if invoice.period_end_date %}
  <div class="label">
    {{ invoice.period_start_date|format_date }} – {{ invoice.period_end_date|format_date }}
    {% if invoice.full_day_count %}· {% translate "charged by the day" %}{% endif %}
  </div>
{% endif %}
