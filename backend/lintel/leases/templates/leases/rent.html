{% load i18n document_filters %}
{% with amount=rent|format_money:currency day=lease.day_of_period %}
  {% if lease.frequency == "monthly" %}{% blocktranslate %}The rent is {{ amount }} a month, due in advance on day {{ day }} of each month.{% endblocktranslate %}
  {% elif lease.frequency == "quarterly" %}{% blocktranslate %}The rent is {{ amount }} a quarter, due in advance on day {{ day }} of every third month.{% endblocktranslate %}
  {% else %}{% blocktranslate %}The rent is {{ amount }} a year, due in advance on day {{ day }} of every twelfth month.{% endblocktranslate %}{% endif %}
{% endwith %}
{% if tax_percent %}{% blocktranslate with percent=tax_percent|format_number %}Tax of {{ percent }}% is added.{% endblocktranslate %}{% endif %}
