{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block style %}
  body { counter-reset: section; }
  p { margin: 0 0 5pt; orphans: 3; widows: 3; overflow-wrap: anywhere; }
  h2 { margin: 14pt 0 4pt; overflow-wrap: anywhere; }
  h2.numbered::before { counter-increment: section; content: counter(section) '. '; color: #0d63c9; }
  .facts td { padding-inline-end: 12pt; }
  .parties, .panel .facts { margin-bottom: 0; }
  .panel .facts td { padding-bottom: 0; }
  .signatures { margin-top: 22pt; break-inside: avoid; }
  .signatures td { padding-top: 40pt; }
  .signatures .gap { width: 8%; }
  .signatures .date { width: 28%; }
  .signature-line { padding-top: 4pt; border-top: 0.75pt solid #101828; }
{% endblock %}
{% block subtitle %}{{ issue_date|format_date }}{% endblock %}
{% block content %}
  <table class="facts parties">
    <tr>
      <td><div class="label">{% translate "Landlord" %}</div><div class="strong">{{ landlord_name|isolate_text }}</div></td>
      <td>
        <div class="label">{% translate "Tenant" %}</div>
        {% for name in tenant_names %}<div class="strong">{{ name|isolate_text }}</div>{% endfor %}
      </td>
      <td>
        <div class="label">{% translate "Premises" %}</div>
        <div class="strong">{{ lease.property.name|isolate_text }} {{ lease.unit.label|isolate_text }}</div>
        <div class="muted multiline">{{ lease.property.address_text|isolate_text }}</div>
      </td>
    </tr>
  </table>
  {% block terms %}{% endblock %}
{% endblock %}
