{% extends "reports/statement.html" %}
{% load i18n document_filters %}
{% block summary %}
  <div class="issuer">{{ subject|isolate_text }}</div>
  <div class="muted">{% blocktranslate %}Cash basis: money counts when it is received or paid. Totals are in {{ currency }}.{% endblocktranslate %}</div>
  <div class="panel">
    <div class="label">{% if report.profit < 0 %}{% translate "Loss" %}{% else %}{% translate "Profit" %}{% endif %}</div>
    <div class="headline">{{ report.profit|format_money:currency }}</div>
    {% if report.rate_pending_count %}
      {% blocktranslate count count=report.rate_pending_count %}{{ count }} entry has no exchange rate yet and is left out of the totals.{% plural %}{{ count }} entries have no exchange rate yet and are left out of the totals.{% endblocktranslate %}
    {% endif %}
  </div>

  {% include "reports/profit_table.html" %}

  {% if properties or units %}
    <h2>{% if properties %}{% translate "By property" %}{% else %}{% translate "By unit" %}{% endif %}</h2>
    <table class="rows compact">
      <thead>
        <tr>
          <th></th>
          <th class="amount">{% translate "Income" %}</th>
          <th class="amount">{% translate "Expenses" %}</th>
          <th class="amount">{% translate "Profit" %}</th>
        </tr>
      </thead>
      {% for row in properties|default:units %}
        <tr>
          <td>{% if row.id %}{{ row.name|isolate_text }}{% else %}{% translate "Whole building" %}{% endif %}</td>
          <td class="amount">{{ row.income|format_money:currency }}</td>
          <td class="amount">{{ row.expense|format_money:currency }}</td>
          <td class="amount">{{ row.profit|format_money:currency }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}

  {% if balances %}
    <h2>{% translate "Not part of profit" %}</h2>
    <table class="rows compact">
      <thead>
        <tr>
          <th></th>
          <th class="amount">{% translate "Opening balance" %}</th>
          <th class="amount">{% translate "This period" %}</th>
          <th class="amount">{% translate "Closing balance" %}</th>
        </tr>
      </thead>
      {% for balance in balances %}
        <tr>
          <td>{{ balance.name }}</td>
          <td class="amount">{{ balance.opening_balance|format_money:currency }}</td>
          <td class="amount">{{ balance.change|format_money:currency }}</td>
          <td class="amount">{{ balance.closing_balance|format_money:currency }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}
{% endblock %}
{% block rows %}
  {% if entries %}
    <h2>{% translate "Ledger" %}</h2>
    <table class="rows compact">
      <thead>
        <tr>
          <th>{% translate "Date" %}</th>
          <th>{% translate "Property" %}</th>
          <th>{% translate "Category" %}</th>
          <th>{% translate "Description" %}</th>
          <th class="amount" colspan="2">{% translate "Money in or out" %}</th>
        </tr>
      </thead>
      {% for entry, category_name in entries %}
        <tr>
          <td class="nowrap">{{ entry.date|format_date }}</td>
          <td>{{ entry.property_name|isolate_text }} {{ entry.unit_label|default:""|isolate_text }}</td>
          <td>{{ category_name }}{% if entry.account == "fund" and entry.source_type == "expense" %} ({% translate "Sinking fund" %}){% endif %}</td>
          <td>{{ entry.description|isolate_text }}</td>
          <td class="amount muted">{% if entry.currency != currency %}{{ entry.get_cash_amount|format_money:entry.currency }}{% endif %}</td>
          <td class="amount">{% if entry.base_amount is None %}{% translate "Rate pending" %}{% else %}{{ entry.get_base_cash_amount|format_money:currency }}{% endif %}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}
{% endblock %}
