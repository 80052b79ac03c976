{% load document_filters %}
{% for category in report.categories %}{% if category.account == account %}
  <tr>
    <td>{{ category.name }}</td>
    <td class="amount">{{ category.amount|format_money:currency }}</td>
    <td class="amount muted">{{ category.previous_amount|format_money:currency }}</td>
  </tr>
{% endif %}{% endfor %}
<tr class="total">
  <td>{{ total_name }}</td>
  <td class="amount">{{ total|format_money:currency }}</td>
  <td class="amount muted">{{ previous_total|format_money:currency }}</td>
</tr>
