{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }} · Lintel</title>
    <style nonce="{{ nonce }}">
      body { margin: 0; padding: 8vh 16px; background: #f4f6f9; color: #101828; font: 15px/1.55 system-ui, sans-serif }
      article { max-width: 440px; margin: auto; overflow: hidden; border: 1px solid #e4e8ee; border-radius: 14px; background: #fff }
      header { display: flex; gap: 12px; align-items: center; padding: 20px 24px; background: #0d63c9; color: #fff; font-size: 20px; font-weight: 700 }
      main { padding: 24px }
      h1 { margin: 0 0 8px; font-size: 22px }
      p { color: #5b6779 }
      a, button { display: block; box-sizing: border-box; width: 100%; padding: 14px; border-radius: 10px; font: inherit; font-weight: 600; text-align: center; cursor: pointer }
      a { margin-bottom: 24px; background: #0d63c9; color: #fff; text-decoration: none }
      button { border: 1px solid #8792a2; background: none; color: #0d63c9 }
      code { display: block; margin-bottom: 12px; padding: 14px 4px; border-radius: 10px; background: #eaedf2; font-size: 16px; font-weight: 600; text-align: center; user-select: all }
      @media (prefers-color-scheme: dark) {
        body { background: #0b111a; color: #f0f3f8 }
        article { border-color: #253043; background: #141c29 }
        p { color: #9aa7b9 }
        a { background: #6faeff; color: #06213f }
        button { border-color: #66758c; color: #6faeff }
        code { background: #212b3b }
      }
    </style>
  </head>
  <body>
    <article>
      <header>
        <svg width="28" viewBox="0 0 48 42" fill="#fff" aria-hidden="true"><rect width="48" height="10" rx="3"/><rect x="6" y="14" width="11" height="28" rx="3"/><rect x="31" y="14" width="11" height="28" rx="3" opacity=".6"/></svg>
        Lintel
      </header>
      <main>
        <h1>{{ title }}</h1>
        {% block content %}{% endblock %}
      </main>
    </article>
  </body>
</html>
