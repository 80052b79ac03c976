{% load i18n document_filters %}
<tr>
  <td><div class="signature-line">{{ name|isolate_text }}<div class="label">{{ role }}</div></div></td>
  <td class="gap"></td>
  <td class="date"><div class="signature-line label">{% translate "Date" %}</div></td>
</tr>
