/* Montserrat, reduced to ASCII. See montserrat-license.txt. */
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('montserrat-bold.woff2') format('woff2');
}

/* The colours of the app's styles/colors.js. */
:root {
  --background: #201925;
  --surface: #2a1e30;
  --surface-raised: #382a41;
  --border: #44334d;
  --border-focus: #b56cff;
  --primary: #9333ea;
  --primary-text: #d2a8ff;
  --text: #ffffff;
  --text-muted: #b8a5c4;
  --heading-font: Montserrat, system-ui, sans-serif;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  justify-content: center;
  max-width: 27rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.25rem system-ui,
    sans-serif;
  text-align: center;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font: 700 1.375rem/1.75rem var(--heading-font);
}

header img {
  border-radius: 10px;
}

h1 {
  font: 700 1.75rem/2.125rem var(--heading-font);
}

h2 {
  margin: 28px 0 4px;
  font: 700 1.0625rem/1.375rem var(--heading-font);
}

p {
  color: var(--text-muted);
}

main p {
  text-wrap: balance;
}

strong {
  color: var(--text);
  font-weight: 600;
}

svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Shrinks on a short screen, so that the main button needs no scrolling. */
.illustration {
  display: block;
  width: 100%;
  height: auto;
  max-height: clamp(120px, 100svh - 400px, 300px);
  object-fit: contain;
}

.subtitle {
  margin-top: 8px;
  font-size: 1rem;
  line-height: 1.375rem;
}

.code-card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 20px 0 12px;
  padding: 12px 16px 12px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  text-align: start;
}

#code {
  color: var(--text);
  font: 700 clamp(1.375rem, 7vw, 1.75rem) / 2.125rem var(--heading-font);
  letter-spacing: 0.06em;
  -webkit-user-select: all;
  user-select: all;
}

#copy-button {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 12px;
  border: 0;
  border-radius: 50%;
  background: var(--surface-raised);
  color: var(--text);
  cursor: pointer;
}

#copy-button.copied {
  color: var(--primary-text);
}

#copy-button.copied .copy-icon,
#copy-button:not(.copied) .check-icon {
  display: none;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface-raised);
  color: var(--text);
  font: 700 0.875rem/1.25rem var(--heading-font);
  text-decoration: none;
}

.button.primary {
  min-height: 56px;
  border-color: transparent;
  background: var(--primary);
  font-size: 1rem;
}

.button,
button {
  transition: scale 100ms;
  -webkit-tap-highlight-color: transparent;
}

.button:active,
button:active {
  scale: 0.97;
}

:focus-visible {
  outline: 2px solid var(--border-focus);
  outline-offset: 2px;
}

.download-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}

.download-links .button {
  flex: 1 1 10rem;
  margin-top: 12px;
}

footer {
  display: flex;
  gap: 12px;
  margin-top: 28px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
  color: var(--primary-text);
  text-align: start;
}

@media (prefers-reduced-motion: reduce) {
  .button,
  button {
    transition: none;
  }
}
