<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Firmday</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header><img src="/static/icon.svg" alt="" width="32" height="32" />Firmday</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>
