{% if error %}
<p id="form-error" class="error" role="alert">
  {% if error.code == "invalid_email" %}
  That doesn't look like an e-mail address. Check it and try again.
  {% elif error.code == "wrong_code" %}
  That code isn't right. Check the 6 digits in the latest e-mail.
  {% elif error.code == "code_expired" %}
  That code no longer works. Send yourself a new one.
  {% elif error.code == "rate_limited" %}
  {% set minutes = (error.headers["Retry-After"] | int / 60) | round(0, "ceil") | int %}
  Too many requests for now. Use the latest code if you have one, or try again in
  {{ minutes }} {{ "minute" if minutes == 1 else "minutes" }}.
  {% else %}
  We couldn't send the e-mail. Please try again.
  {% endif %}
</p>
{% endif %}
