{% load i18n document_filters %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
{# The frame of every PDF. It needs `issuer_name`, and takes an optional `issuer_address`. #}
<html lang="{% if language == 'zh-hans' %}zh-CN{% else %}{{ language }}{% endif %}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      {% include "documents/print.css" %}
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <table class="letterhead">
      <tr>
        <td>
          <div class="issuer">{{ issuer_name|isolate_text }}</div>
          {% if issuer_address %}<div class="muted multiline">{{ issuer_address|isolate_text }}</div>{% endif %}
        </td>
        <td class="end">
          <h1>{% block title %}{% endblock %}</h1>
          <div class="muted">{% block subtitle %}{% endblock %}</div>
        </td>
      </tr>
    </table>
    {% block content %}{% endblock %}
  </body>
</html>
