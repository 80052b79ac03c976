{% extends "reports/statement.html" %}
{% load i18n document_filters %}
{% block summary %}
  <table class="facts">
    <tr>
      <td>{% include "billing/payer.html" %}</td>
      <td class="end"><div class="label">{% translate "Payment reference" %}</div>{{ payment_reference|isolate_text }}</td>
    </tr>
  </table>
  <div class="panel">
    <div class="label">
      {% if statement.closing_balance < 0 %}{% blocktranslate with date=balance_date|format_date %}In credit on {{ date }}{% endblocktranslate %}
      {% else %}{% blocktranslate with date=balance_date|format_date %}Owed on {{ date }}{% endblocktranslate %}{% endif %}
    </div>
    <div class="headline">{{ closing_amount|format_money:currency }}</div>
  </div>
{% endblock %}
{% block rows %}
  <table class="rows compact">
    <thead>
      <tr>
        <th>{% translate "Date" %}</th>
        <th>{% translate "Description" %}</th>
        <th>{% translate "Details" %}</th>
        <th class="amount">{% translate "Amount" %}</th>
        <th class="amount">{% translate "Balance" %}</th>
      </tr>
    </thead>
    <tr class="strong">
      <td colspan="4">{% translate "Opening balance" %}</td>
      <td class="amount">{{ statement.opening_balance|format_money:currency }}</td>
    </tr>
    {% for movement in statement.movements %}
      <tr>
        <td class="nowrap">{{ movement.date|format_date }}</td>
        <td>{{ movement.title|isolate_text }}</td>
        <td class="muted">{{ movement.detail|isolate_text }}</td>
        <td class="amount">{{ movement.amount|format_money:currency }}</td>
        <td class="amount">{{ movement.balance|format_money:currency }}</td>
      </tr>
    {% endfor %}
    <tr class="total">
      <td colspan="4">{% translate "Closing balance" %}</td>
      <td class="amount">{{ statement.closing_balance|format_money:currency }}</td>
    </tr>
  </table>
{% endblock %}
