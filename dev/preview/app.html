<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Khayal</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="78" height="14" viewBox="0 0 78 14" fill="currentColor">
        <rect y="9" width="3.5" height="4" rx="1" />
        <rect x="5" y="6.5" width="3.5" height="6.5" rx="1" />
        <rect x="10" y="4" width="3.5" height="9" rx="1" />
        <rect x="15" y="1" width="3.5" height="12" rx="1" />
        <circle cx="35" cy="11.8" r="1.4" />
        <rect x="53" y="3" width="19" height="8" rx="2" />
        <g fill="none" stroke="currentColor" stroke-linecap="round">
          <path
            d="M27.5 5a11 11 0 0 1 15 0M30.7 8.3a6.3 6.3 0 0 1 8.6 0"
            stroke-width="2"
          />
          <rect x="51" y="1" width="23" height="12" rx="3.5" opacity="0.45" />
          <path d="M76.2 5.5v3" stroke-width="1.5" opacity="0.45" />
        </g>
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./app.js"></script>
  </body>
</html>
