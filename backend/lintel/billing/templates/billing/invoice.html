{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block title %}{% translate "Invoice" %}{% endblock %}
{% block subtitle %}{% blocktranslate %}No. {{ number }}{% endblocktranslate %}{% endblock %}
{% block content %}
  <table class="facts">
    <tr>
      <td colspan="2"><div class="label">{% translate "Billed to" %}</div>{% include "billing/payer.html" %}</td>
      <td><div class="label">{% translate "Issue date" %}</div>{{ invoice.issue_date|format_date }}</td>
      <td>
        <div class="label">{% translate "Due date" %}</div>
        {% if invoice.due_date %}{{ invoice.due_date|format_date }}{% else %}{% translate "Not set yet" %}{% endif %}
      </td>
    </tr>
  </table>

  <div class="panel">
    <table>
      <tr>
        <td>
          <div class="label">{% translate "Left to pay" %}</div>
          <div class="headline">{{ invoice.outstanding_amount|format_money:currency }}</div>
        </td>
        <td class="end">
          {% if invoice.status == "void" %}<span class="badge neutral">{% translate "Void" %}</span>
          {% elif invoice.status == "paid" %}<span class="badge success">{% translate "Paid" %}</span>
          {% elif invoice.status == "overdue" %}<span class="badge danger">{% translate "Overdue" %}</span>{% endif %}
        </td>
      </tr>
    </table>
    {% if invoice.status == "void" %}{{ invoice.get_void_explanation|isolate_text }}{% endif %}
  </div>

  <table class="rows">
    <thead>
      <tr><th>{% translate "Description" %}</th><th class="amount">{% translate "Amount" %}</th></tr>
    </thead>
    <tr>
      <td>{{ invoice.get_title|isolate_text }}{% include "billing/period.html" %}</td>
      <td class="amount">{{ invoice.charge_amount|format_money:currency }}</td>
    </tr>
    {% if invoice.tax_amount %}
      <tr>
        <td>{% blocktranslate with percent=invoice.tax_percent|format_number %}Tax at {{ percent }}%{% endblocktranslate %}</td>
        <td class="amount">{{ invoice.tax_amount|format_money:currency }}</td>
      </tr>
    {% endif %}
    {% for adjustment in invoice.adjustments.all %}
      <tr>
        <td>
          {% if invoice.tax_amount %}{% translate "Adjustment, including tax" %}{% else %}{% translate "Adjustment" %}{% endif %}
          <div class="label">{{ adjustment.date|format_date }} · {{ adjustment.reason|isolate_text }}</div>
        </td>
        <td class="amount">{{ adjustment.amount|format_money:currency }}</td>
      </tr>
    {% endfor %}
    {% if invoice.late_fee_amount %}
      <tr>
        <td>{% translate "Late fee" %}<div class="label">{{ invoice.overdue_date|format_date }}</div></td>
        <td class="amount">{{ invoice.late_fee_amount|format_money:currency }}</td>
      </tr>
    {% endif %}
    <tr class="total">
      <td>{% translate "Total" %}</td>
      <td class="amount">{{ invoice.amount|format_money:currency }}</td>
    </tr>
    {% if invoice.paid_amount %}
      <tr class="muted">
        <td>{% translate "Paid so far" %}</td>
        <td class="amount">{{ invoice.paid_amount|format_money:currency }}</td>
      </tr>
    {% endif %}
  </table>

  {% if invoice.outstanding_amount %}
    <h2>{% translate "How to pay" %}</h2>
    <div class="multiline">{{ payment_instructions|isolate_text }}</div>
    <p>
      <span class="label">{% translate "Payment reference" %}</span><br>
      <span class="strong">{{ payment_reference|isolate_text }}</span>
    </p>
  {% endif %}
{% endblock %}
