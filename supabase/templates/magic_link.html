<div style="font-family: -apple-system, Roboto, sans-serif; max-width: 420px; color: #0d0d0d">
  <h2 style="color: #0a2385">Sign in to Spendby</h2>
  <p>Enter this code in the app:</p>
  <p style="font-size: 32px; font-weight: 800; letter-spacing: 6px">{{ .Token }}</p>
  <p style="color: #5b6270">
    If you did not ask for it, ignore this mail. Spendby never asks for your vault passphrase by e-mail.
  </p>
</div>
