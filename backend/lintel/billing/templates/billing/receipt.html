{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block title %}{% translate "Receipt" %}{% endblock %}
{% block subtitle %}{% blocktranslate %}No. {{ number }}{% endblocktranslate %}{% endblock %}
{% block content %}
  <table class="facts">
    <tr>
      <td colspan="2" rowspan="2">
        <div class="label">{% if payment.paid_by_name %}{% translate "Received for" %}{% else %}{% translate "Received from" %}{% endif %}</div>
        {% include "billing/payer.html" %}
      </td>
      <td><div class="label">{% translate "Payment date" %}</div>{{ payment.date|format_date }}</td>
      <td><div class="label">{% translate "Method" %}</div>{{ payment.get_method_display }}</td>
    </tr>
    <tr>
      {% if payment.reference %}<td><div class="label">{% translate "Reference" %}</div>{{ payment.reference|isolate_text }}</td>{% endif %}
      {% if payment.paid_by_name %}<td><div class="label">{% translate "Paid by" %}</div>{{ payment.paid_by_name|isolate_text }}</td>{% endif %}
    </tr>
  </table>

  <div class="panel">
    <table>
      <tr>
        <td>
          <div class="label">{% translate "Amount received" %}</div>
          <div class="headline">{{ payment.amount|format_money:currency }}</div>
        </td>
        <td class="end">
          {% if payment.reversal_date %}<span class="badge danger">{% translate "Void" %}</span>
          {% else %}<span class="badge success">{% translate "Received" %}</span>{% endif %}
        </td>
      </tr>
    </table>
    {% if payment.reversal_date %}
      {% blocktranslate with date=payment.reversal_date|format_date reason=payment.reversal_reason|isolate_text %}This payment was reversed on {{ date }}: {{ reason }}{% endblocktranslate %}
    {% endif %}
  </div>

  <h2>{% translate "This payment covers" %}</h2>
  <table class="rows">
    <thead>
      <tr>
        <th>{% translate "Description" %}</th>
        <th>{% translate "Invoice" %}</th>
        <th class="amount">{% translate "Amount" %}</th>
      </tr>
    </thead>
    {% for line in lines %}
      <tr>
        <td>{{ line.invoice.get_title|isolate_text }}{% include "billing/period.html" with invoice=line.invoice %}</td>
        <td>{{ line.invoice.get_formatted_number }}</td>
        <td class="amount">{{ line.amount|format_money:currency }}</td>
      </tr>
    {% endfor %}
    {% if unallocated_amount %}
      <tr>
        <td colspan="2">{% translate "Credited to the account" %}</td>
        <td class="amount">{{ unallocated_amount|format_money:currency }}</td>
      </tr>
    {% endif %}
    <tr class="total">
      <td colspan="2">{% translate "Total" %}</td>
      <td class="amount">{{ payment.amount|format_money:currency }}</td>
    </tr>
    {% if tax_amount %}
      <tr class="muted">
        <td colspan="2">{% translate "Of which tax" %}</td>
        <td class="amount">{{ tax_amount|format_money:currency }}</td>
      </tr>
    {% endif %}
    {% if not payment.reversal_date %}
      <tr class="muted">
        <td colspan="2">{% translate "Left to pay when this receipt was issued" %}</td>
        <td class="amount">{{ balance_due|format_money:currency }}</td>
      </tr>
    {% endif %}
  </table>

  <p class="muted">
    {% blocktranslate with reference=payment_reference|isolate_text %}Please quote {{ reference }} with every payment.{% endblocktranslate %}
  </p>
{% endblock %}
