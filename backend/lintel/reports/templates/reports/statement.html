{% extends "documents/base.html" %}
{% load i18n document_filters %}
{% block style %}
  .compact { font-size: 8.5pt; }
  .compact td { padding: 3pt 4pt; }
  .nowrap { white-space: nowrap; }
{% endblock %}
{% block title %}{% translate "Statement" %}{% endblock %}
{% block subtitle %}{{ start_date|format_date }} – {{ end_date|format_date }}{% endblock %}
{% block content %}
  {% block summary %}{% endblock %}
  {% if is_too_long %}
    <p class="muted">{% translate "This period has too many entries to list here. The CSV statement lists them all." %}</p>
  {% else %}
    {% block rows %}{% endblock %}
  {% endif %}
{% endblock %}
