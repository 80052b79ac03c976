{% extends "core/page.html" %}
{% block content %}<p>{{ message }}</p>{% endblock %}
