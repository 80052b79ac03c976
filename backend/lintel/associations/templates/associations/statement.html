{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block title %}{{ statement.title }}{% endblock %}
{% block subtitle %}{{ statement.start_date|format_date }} – {{ statement.end_date|format_date }}{% endblock %}
{% block content %}
  <table class="rows">
    <thead>
      <tr>
        {% for header in statement.label_headers %}<th>{{ header }}</th>{% endfor %}
        {% for header in statement.amount_headers %}<th class="amount">{{ header }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
        <tr{% if row.is_total %} class="total"{% endif %}>
          {% for label in row.labels %}
            <td>{% if label.year %}{{ label|format_date }}{% else %}{{ label|isolate_text }}{% endif %}</td>
          {% endfor %}
          {% for amount in row.amounts %}
            <td class="amount">{% if amount is not None %}{{ amount|format_money:statement.property.currency }}{% endif %}</td>
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
  <p class="muted">
    {% translate "These figures count money when it is received or paid, not when it is billed." %}
    {% if is_abridged %}{% translate "There are too many lines to print. The CSV has them all." %}{% endif %}
    {% if statement.rate_pending_count %}
      {% blocktranslate with count=statement.rate_pending_count %}Entries in other currencies that are left out: {{ count }}.{% endblocktranslate %}
    {% endif %}
  </p>
{% endblock %}
