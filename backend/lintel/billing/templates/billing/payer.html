{% load document_filters %}
{% if payer_name %}<div class="strong">{{ payer_name|isolate_text }}</div>{% endif %}
<div>{{ property_name|isolate_text }} · {{ unit_label|isolate_text }}</div>
{% if property_address %}<div class="muted multiline">{{ property_address|isolate_text }}</div>{% endif %}
