<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#201925" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="Join my group on Hereabouts" />
    <meta property="og:description" content="Find your friends on the venue’s map." />
    <meta property="og:image" content="{{ public_url }}/assets/icon.png" />
    <title>Join a group · Hereabouts</title>
    <link rel="icon" href="../assets/icon.png" />
    <link rel="stylesheet" href="../assets/invite.css" />
    <script type="module" src="../assets/invite.js"></script>
  </head>
  <body>
    <header><img src="../assets/icon.png" alt="" width="36" height="36" /> Hereabouts</header>
    <main>
      <img class="illustration" src="../assets/venue.webp" alt="" width="900" height="702" />
      <h1>You’re invited</h1>
      <p class="subtitle">Join the group to find each other on the venue’s map.</p>

      <div class="code-card">
        <div>
          <p id="code-label" aria-live="polite">Invite code</p>
          <p id="code" translate="no">{{ displayed_code }}</p>
        </div>
        <button id="copy-button" type="button" aria-label="Copy invite code" hidden>
          <svg class="copy-icon" viewBox="0 0 24 24" aria-hidden="true">
            <rect width="14" height="14" x="8" y="8" rx="2" />
            <path d="M4 16a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2" />
          </svg>
          <svg class="check-icon" viewBox="0 0 24 24" aria-hidden="true">
            <path d="m4 12 5 5L20 6" />
          </svg>
        </button>
      </div>
      <a class="button primary" href="hereabouts://join/{{ invite_code }}">Open in Hereabouts</a>

      <h2>Don’t have the app yet?</h2>
      <p>Install it, then open this link again or type the code under “Join group”.</p>
      <div class="download-links">
        {% if let Some(url) = app_links.ios_app_url %}
        <a class="button" href="{{ url }}">Get it for iPhone</a>
        {% endif %} {% if let Some(url) = app_links.android_app_url %}
        <a class="button" href="{{ url }}">Get it for Android</a>
        {% endif %}
      </div>
    </main>
    <footer>
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d="M12 2C10 4 7 5 4 5v8c0 5 4 7.5 8 9 4-1.5 8-4 8-9V5c-3 0-6-1-8-3Z" />
        <path d="m9 12 2 2 4-4" />
      </svg>
      <p>
        <strong>Joining doesn’t share your location.</strong> You choose when and for how long. It’s
        never stored, sold or used for ads.
      </p>
    </footer>
  </body>
</html>
