{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p class="lead">
  Firmday helps you make a decision and follow through. By using it, you agree to these terms.
</p>
<section class="card">
  <h2>The coach is an AI</h2>
  <p>
    It asks questions, and it can be wrong. It doesn't give legal, financial, medical or other
    professional advice, and your decisions remain your own.
  </p>
  <p>It isn't an emergency service. If you are in danger, call your local emergency number.</p>
</section>
<section class="card">
  <h2>Free and Pro</h2>
  <p>Your first 3 decisions are free. Deleting one doesn't give it back.</p>
  <p>
    Pro is a monthly subscription for unlimited decisions. The app shows the price before you buy.
    Apple or Google charges your store account, and Pro renews each month until you cancel it
    there. On the App Store, cancel at least 24 hours before it renews. Refunds follow your store's
    rules.
  </p>
  <p>
    When Pro ends, the decisions you have started stay fully usable. Deleting the app or your
    account doesn't cancel Pro.
  </p>
</section>
<section class="card">
  <h2>Your words</h2>
  <p>
    What you write stays yours. You let us store and process it only to run Firmday, as the
    <a href="/privacy">privacy page</a> describes. Without e-mail sign-in, your record can't be
    recovered on a new phone or after a reinstall.
  </p>
  <h2>Fair use</h2>
  <p>
    Don't use Firmday to break the law, to harm others or to disrupt the service. We limit requests
    that come much faster than a person would make them.
  </p>
  <h2>Availability</h2>
  <p>
    Firmday is provided as it is. Coaching, syncing and reminders can be late or unavailable. As far
    as the law allows, we aren't liable for what follows from your decisions. Nothing here limits
    your rights as a consumer.
  </p>
  <h2>Contact</h2>
  <p>Use the developer contact on Firmday's store page.</p>
</section>
{% endblock %}
