{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f4f6f9; color: #101828; font: 15px/1.55 -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 560px; margin: 0 auto; background: #fff; border: 1px solid #e4e8ee; border-radius: 14px; overflow: hidden">
      <div dir="auto" style="padding: 18px 28px; background: #0d63c9; color: #fff; font-size: 17px; font-weight: 600">{{ sender_name }}</div>
      <div style="padding: 24px 28px">
        <h1 dir="auto" style="margin: 0 0 12px; font-size: 20px">{{ subject }}</h1>
        <div dir="auto">{{ body|linebreaks }}</div>
        {% if link %}
        <a href="{{ link.url }}" style="display: inline-block; margin-top: 8px; padding: 13px 22px; border-radius: 10px; background: #0d63c9; color: #fff; font-weight: 600; text-decoration: none">{{ link.label }}</a>
        {% endif %}
      </div>
    </div>
  </body>
</html>
