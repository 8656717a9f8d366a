<section class="notice">
  <h2>Have Pro? Cancel it in your store</h2>
  <p>
    Deleting an account doesn't cancel its subscription. Cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a>
    to stop the payments.
  </p>
</section>
