{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p class="lead">
  Your decisions are yours. Firmday shows no ads, has no third-party analytics and sells nothing
  about you.
</p>
<section class="card">
  <h2>What we store</h2>
  <dl>
    <dt>Your record</dt>
    <dd>
      Your decisions, conversations with the coach, tasks, outcomes, decision type and any replies
      you report. They are kept on your phone and on our server.
    </dd>
    <dt>Your account</dt>
    <dd>
      A random account number, your time zone, your notification setting and your phone's
      notification token. Your e-mail address only if you add one, and only for signing in and
      deleting the account.
    </dd>
    <dt>Your subscription</dt>
    <dd>The store's purchase reference and its renewal status. We never see your card.</dd>
    <dt>Error reports</dt>
    <dd>
      The kind of error, where in the app it happened, the app and system version and the phone
      model. They carry no account number, no device identifier and none of your words.
    </dd>
    <dt>Network address</dt>
    <dd>Used to limit abuse. It can also appear in the server's request logs.</dd>
  </dl>
</section>
<section class="card">
  <h2>Who else handles it</h2>
  <dl>
    <dt>An AI service</dt>
    <dd>
      To coach you and suggest tasks, it receives the conversation, the decision's details and a
      short summary of your record. We don't send it your e-mail address or account number.
    </dd>
    <dt>A transcription service</dt>
    <dd>It receives a voice message to turn it into text. We don't keep the audio.</dd>
    <dt>An e-mail service</dt>
    <dd>It receives your address to deliver your codes.</dd>
    <dt>Apple and Google</dt>
    <dd>
      They take payments and confirm your subscription. Apple also delivers reminders to iPhones.
      A reminder never names a decision.
    </dd>
    <dt>Your calendar</dt>
    <dd>
      When you schedule a task, its title goes into the calendar you choose. We store that event's
      time and reference, and nothing else from your calendar.
    </dd>
  </dl>
</section>
<section class="card">
  <h2>How long we keep it</h2>
  <p>
    Your record and account stay until you delete them. Error reports are removed after 30 days.
    Sign-in codes and abuse counters are stored as hashes and removed within two days.
  </p>
  <p>
    After you delete your account, our database keeps only its random number, so that your other
    phones know to clear their copy. A backup made earlier holds your data until it is replaced.
  </p>
</section>
<section class="card">
  <h2>Your choices</h2>
  <p>
    In Settings you can export everything, turn reminders off, or delete your account. If you added
    an e-mail address, you can also <a href="/delete-account">delete it on the web</a>.
  </p>
  <p>For any question or request, use the developer contact on Firmday's store page.</p>
</section>
{% endblock %}
