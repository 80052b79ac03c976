{% load i18n document_filters %}
<h2>{% translate "Profit and loss" %}</h2>
<table class="rows">
  <thead>
    <tr>
      <th>{% translate "Category" %}</th>
      <th class="amount">{% translate "This period" %}</th>
      <th class="amount">{{ report.previous.start_date|format_date }} – {{ report.previous.end_date|format_date }}</th>
    </tr>
  </thead>
  {% include "reports/category_rows.html" with account="income" total_name=_("Total income") total=report.income previous_total=report.previous.income %}
  {% include "reports/category_rows.html" with account="expense" total_name=_("Total expenses") total=report.expense previous_total=report.previous.expense %}
  {% include "reports/category_rows.html" with account=None total_name=_("Profit") total=report.profit previous_total=report.previous.profit %}
</table>
