{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <p id="error">{% translate "This link is incomplete. Open it again from the message that you received." %}</p>
  <div id="content" hidden>
    <p>{% translate "Continue on a phone that has the Lintel app." %}</p>
    <a id="app-link">{% translate "Open in Lintel" %}</a>
    <p>{{ instructions }}</p>
    <code id="code" dir="ltr"></code>
    <button id="copy" data-copied-label="{% translate 'Copied' %}">{% translate "Copy the code" %}</button>
  </div>
  <script nonce="{{ nonce }}">
    const code = location.hash.match(/{{ code_pattern }}/)?.[0]
    if (code) {
      document.getElementById('error').hidden = true
      document.getElementById('content').hidden = false
      document.getElementById('code').textContent = code
      document.getElementById('app-link').href = `lintel://{{ action }}?code=${code}`
      document.getElementById('copy').addEventListener('click', async ({ target }) => {
        await navigator.clipboard.writeText(code)
        target.textContent = target.dataset.copiedLabel
      })
    }
  </script>
{% endblock %}
