{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="lead">
  This deletes your decisions, conversations, tasks, outcomes and e-mail address, straight away and
  for good.
</p>
<form class="card" method="post" action="/delete-account">
  <label for="email">Your sign-in e-mail</label>
  <input id="email" name="email" type="text" inputmode="email" autocomplete="email"
    autocapitalize="none" spellcheck="false" required value="{{ email }}"
    {% if error %}aria-describedby="form-error"{% endif %} />
  {% include "form_error.html" %}
  <button>Send me a code</button>
  <p class="caption">Nothing is deleted until you enter the code.</p>
</form>
{% include "subscription_notice.html" %}
<section class="card">
  <h2>Never added an e-mail?</h2>
  <p>Open Firmday, go to Settings and choose “Delete account and data”.</p>
  <h2>What remains</h2>
  <p>
    A random account number, so that your other phones know to clear their copy. The
    <a href="/privacy">privacy page</a> has the details.
  </p>
</section>
{% endblock %}
