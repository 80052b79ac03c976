{% extends "leases/base.html" %}
{% load i18n document_filters %}
{% block title %}{% translate "Move-out statement" %}{% endblock %}
{% block terms %}
  <div class="panel">
    <table class="facts">
      <tr>
        <td colspan="2">
          {% if settlement.remaining_amount %}
            <div class="label">{% translate "Left to pay" %}</div><div class="headline">{{ settlement.remaining_amount|format_money:currency }}</div>
          {% else %}
            <div class="label">{% translate "Refund" %}</div><div class="headline">{{ settlement.refund_amount|format_money:currency }}</div>
          {% endif %}
        </td>
        {% if not lease.is_cancelled %}
          <td><div class="label">{% translate "Start date" %}</div>{{ lease.start_date|format_date }}</td>
          <td><div class="label">{% translate "End date" %}</div>{{ lease.end_date|format_date }}</td>
        {% endif %}
      </tr>
    </table>
  </div>

  <table class="rows">
    <thead><tr><th>{% translate "Description" %}</th><th class="amount">{% translate "Amount" %}</th></tr></thead>
    {% for title, amount in lines %}
      <tr><td>{{ title|isolate_text }}</td><td class="amount">{{ amount|format_money:currency }}</td></tr>
    {% endfor %}
    <tr class="total">
      {% if settlement.remaining_amount %}
        <td>{% translate "Left to pay" %}</td><td class="amount">{{ settlement.remaining_amount|format_money:currency }}</td>
      {% else %}
        <td>{% translate "Refund" %}</td><td class="amount">{{ settlement.refund_amount|format_money:currency }}</td>
      {% endif %}
    </tr>
    {% if settlement.refund_amount %}
      <tr class="muted"><td colspan="2">{{ method }}{% if reference %} · {{ reference|isolate_text }}{% endif %}</td></tr>
    {% elif settlement.remaining_amount %}
      <tr class="muted"><td colspan="2">
        <p class="multiline">{{ lease.property.payment_instructions|isolate_text }}</p>
        {% blocktranslate with reference=payment_reference|isolate_text %}Please quote {{ reference }} with every payment.{% endblocktranslate %}
      </td></tr>
    {% endif %}
  </table>
{% endblock %}
