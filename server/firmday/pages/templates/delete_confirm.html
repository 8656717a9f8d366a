{% extends "base.html" %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
<p class="lead">Enter the 6-digit code for <strong>{{ email }}</strong>. It works for 10 minutes.</p>
<form class="card" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Code</label>
  <input id="code" name="code" class="code" type="text" inputmode="numeric"
    autocomplete="one-time-code" required autofocus
    {% if error %}aria-describedby="form-error"{% endif %} />
  {% include "form_error.html" %}
  <button class="destructive">Delete account and data</button>
  <button class="secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
  <p class="caption">Deleting can't be undone.</p>
</form>
{% include "subscription_notice.html" %}
{% endblock %}
