{% extends "leases/base.html" %}
{% load i18n document_filters %}
{% block title %}{% translate "Lease agreement" %}{% endblock %}
{% block subtitle %}{% if lease.status == "draft" %}<span class="badge neutral">{% translate "Draft" %}</span> {% endif %}{{ block.super }}{% endblock %}
{% block terms %}
  <div class="panel">
    <table class="facts">
      <tr>
        <td><div class="label">{% translate "Start date" %}</div><div class="strong">{{ lease.start_date|format_date }}</div></td>
        <td><div class="label">{% translate "End date" %}</div><div class="strong">{% if lease.end_date %}{{ lease.end_date|format_date }}{% else %}{% translate "No end date" %}{% endif %}</div></td>
        <td><div class="label">{% translate "Rent" %}</div><div class="strong">{{ lease.rent|format_money:currency }}</div></td>
        <td><div class="label">{% translate "Deposit" %}</div><div class="strong">{{ lease.deposit|format_money:currency }}</div></td>
      </tr>
    </table>
  </div>

  <h2 class="numbered">{% translate "Term" %}</h2>
  <p>
    {% if lease.end_date %}{% blocktranslate with start_date=lease.start_date|format_date end_date=lease.end_date|format_date %}The landlord lets the premises to the tenant from {{ start_date }} to {{ end_date }}, both days included.{% endblocktranslate %}
    {% else %}{% blocktranslate with start_date=lease.start_date|format_date %}The landlord lets the premises to the tenant from {{ start_date }} until either party lawfully ends this lease.{% endblocktranslate %}{% endif %}
    {% if lease.other_tenant_names %}{% translate "“The tenant” means all the tenants named above." %}{% endif %}
  </p>

  <h2 class="numbered">{% translate "Rent" %}</h2>
  <p>
    {% include "leases/rent.html" with rent=lease.rent tax_percent=lease.tax_percent %}
    {% if lease.is_prorated %}{% translate "A shorter first or last period is charged by the day." %}
    {% else %}{% translate "A shorter first or last period is charged in full." %}{% endif %}
  </p>
  {% if lease.property.payment_instructions %}<p class="multiline">{{ lease.property.payment_instructions|isolate_text }}</p>{% endif %}
  {% if payment_reference %}<p>{% blocktranslate with reference=payment_reference|isolate_text %}Please quote {{ reference }} with every payment.{% endblocktranslate %}</p>{% endif %}

  {% if lease.deposit %}
    <h2 class="numbered">{% translate "Deposit" %}</h2>
    <p>{% blocktranslate with amount=lease.deposit|format_money:currency %}The tenant pays a deposit of {{ amount }}. After the tenant moves out, the landlord returns it with a written statement, less any amounts that the tenant lawfully owes.{% endblocktranslate %}</p>
  {% endif %}

  {% if lease.late_fee_type and lease.late_fee_value %}
    <h2 class="numbered">{% translate "Late fee" %}</h2>
    <p>
      {% if lease.grace_days > 1 %}{% blocktranslate count count=lease.grace_days %}Rent is late if it is not paid within {{ count }} day, counting the due date.{% plural %}Rent is late if it is not paid within {{ count }} days, counting the due date.{% endblocktranslate %}
      {% else %}{% translate "Rent is late if it is not paid by its due date." %}{% endif %}
      {% if lease.late_fee_type == "flat" %}{% blocktranslate with amount=lease.late_fee_value|format_money:currency %}A fee of {{ amount }} is then charged once.{% endblocktranslate %}
      {% else %}{% blocktranslate with percent=lease.late_fee_value|format_number %}A fee of {{ percent }}% of the unpaid amount is then charged once.{% endblocktranslate %}{% endif %}
      {% if lease.late_fee_cap_percent is not None %}{% blocktranslate with percent=lease.late_fee_cap_percent|format_number %}It is at most {{ percent }}% of the rent for the period.{% endblocktranslate %}{% endif %}
    </p>
  {% endif %}

  {% for clause in lease.clauses %}
    <h2 class="numbered">{{ clause.title|isolate_text }}</h2>
    <p class="multiline">{{ clause.body|isolate_text }}</p>
  {% endfor %}

  {% include "leases/signatures.html" %}
{% endblock %}
