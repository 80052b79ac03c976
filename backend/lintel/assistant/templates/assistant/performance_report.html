{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block style %}
  .chart { table-layout: fixed; break-inside: avoid; }
  .chart td { text-align: center; }
  .plot td { height: 100pt; border-top: 0.5pt solid #e4e8ee; border-bottom: 1pt solid #8792a2; font-size: 0; line-height: 0; vertical-align: bottom; }
  .bar { display: inline-block; width: 34%; max-width: 28pt; border-radius: 2pt 2pt 0 0; vertical-align: bottom; }
  .swatch { display: inline-block; width: 7pt; height: 7pt; border-radius: 4pt; }
  .income { background: #0d63c9; }
  .expense { background: #f2a23a; }
  .rows { font-size: 8.5pt; break-inside: avoid; }
  .rows td { padding: 3pt 4pt; }
{% endblock %}
{% block title %}{% translate "Property report" %}{% endblock %}
{% block subtitle %}{{ report.start_date|format_date }} – {{ report.end_date|format_date }}{% endblock %}
{% block content %}
  <div class="issuer">{{ property.name|isolate_text }}</div>
  <div class="muted">{% blocktranslate %}Cash basis: money counts when it is received or paid. Totals are in {{ currency }}.{% endblocktranslate %}</div>
  <div class="panel">
    <div class="label">{% if report.profit < 0 %}{% translate "Loss" %}{% else %}{% translate "Profit" %}{% endif %}</div>
    <div class="headline">{{ report.profit|format_money:currency }}</div>
    <div class="label">{% blocktranslate with date=today|format_date %}As of {{ date }}{% endblocktranslate %}</div>
    {% if report.rate_pending_count %}
      {% blocktranslate count count=report.rate_pending_count %}{{ count }} entry has no exchange rate yet and is left out of the totals.{% plural %}{{ count }} entries have no exchange rate yet and are left out of the totals.{% endblocktranslate %}
    {% endif %}
  </div>
  <table class="facts">
    <tr>
      {% for figure in figures %}<td><div class="label">{{ figure.name }}</div><div class="strong">{{ figure.value }}</div></td>{% endfor %}
    </tr>
  </table>

  {% if max_amount > 0 %}
    <div class="label">{{ max_amount|format_money:currency }}</div>
    <table class="chart">
      <tr class="plot">
        {% for month, name, short_name in months %}
          <td>
            <div class="bar income" style="height: {% widthratio month.income max_amount 100 %}pt"></div>
            <div class="bar expense" style="height: {% widthratio month.expense max_amount 100 %}pt"></div>
          </td>
        {% endfor %}
      </tr>
      <tr>{% for month, name, short_name in months %}<td class="label">{{ short_name }}</td>{% endfor %}</tr>
    </table>
    <table class="rows">
      <thead>
        <tr>
          <th></th>
          <th class="amount"><span class="swatch income"></span> {% translate "Income" %}</th>
          <th class="amount"><span class="swatch expense"></span> {% translate "Expenses" %}</th>
          <th class="amount">{% translate "Profit" %}</th>
        </tr>
      </thead>
      {% for month, name, short_name in months %}
        <tr>
          <td>{{ name }}</td>
          <td class="amount">{{ month.income|format_money:currency }}</td>
          <td class="amount">{{ month.expense|format_money:currency }}</td>
          <td class="amount">{{ month.profit|format_money:currency }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}

  {% include "reports/profit_table.html" %}
{% endblock %}
