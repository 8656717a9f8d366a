{% extends "base.html" %}
{% block title %}{{ "Your account is deleted" if had_account else "No account found" }}{% endblock %}
{% block content %}
<p class="lead">
  {% if had_account %}
  The account for <strong>{{ email }}</strong> and its data are gone. Any phone that was signed in
  clears its copy the next time Firmday is opened online.
  {% else %}
  No Firmday account uses <strong>{{ email }}</strong>, so nothing was deleted. You can
  <a href="/delete-account">try another address</a>, or open Settings in the app and choose “Delete
  account and data”.
  {% endif %}
</p>
{% include "subscription_notice.html" %}
{% endblock %}
