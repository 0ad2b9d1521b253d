@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('/auth/fonts/regular.ttf');
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('/auth/fonts/bold.ttf');
}

:root {
  color-scheme: light dark;
  --shell: #0072ae;
  --primary: #0072ae;
  --on-primary: #fff;
  --background: #f7f9fc;
  --card: #fff;
  --text: #181c20;
  --muted: #46505a;
  --outline: #717a84;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --shell: #004b74;
    --primary: #8ecdff;
    --on-primary: #00344f;
    --background: #101418;
    --card: #1b2127;
    --text: #e0e3e8;
    --muted: #bfc7d1;
    --outline: #8a929b;
    --error: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Nunito,
    system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}
header {
  padding: 32px 24px 84px;
  border-radius: 0 0 40px 40px;
  background: var(--shell);
  color: #fff;
}
header p {
  margin: 0;
}
.brand {
  font-size: 2rem;
  font-weight: 700;
}
main {
  width: min(400px, 100% - 32px);
  margin: -60px auto 24px;
  padding: min(32px, 6vw);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(0 0 0 / 14%);
}
main > p {
  color: var(--muted);
}
.mark {
  display: block;
  box-sizing: content-box;
  width: 36px;
  height: 36px;
  margin: 0 auto;
  padding: 14px;
  border-radius: 16px;
  background: var(--shell);
}
h1 {
  margin: 12px 0 8px;
  color: var(--primary);
  font-size: 1.5rem;
  line-height: 1.25;
}
label {
  display: block;
  margin: 12px 0 4px;
  font-weight: 700;
  text-align: start;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}
input[aria-invalid='true'] {
  border: 2px solid var(--error);
}
.code {
  font-size: 1.5rem;
  letter-spacing: 0.4em;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid='true']:focus-visible {
  outline-color: var(--error);
}
.error,
.hint {
  margin: 4px 0 0;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: start;
}
.error {
  color: var(--error);
}
.divider {
  margin: 16px 0 0;
  color: var(--muted);
  font-size: 0.875rem;
}
a,
button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  margin-top: 12px;
  padding: 8px 16px;
  border-radius: 12px;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button,
.button {
  margin-top: 20px;
  border: 1px solid var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.outlined {
  margin-top: 8px;
  background: none;
  color: var(--primary);
}
a:active,
button:active {
  opacity: 0.8;
}

@media (min-width: 768px) {
  body {
    display: grid;
    grid-template-columns: 1fr 1fr;
    min-height: 100vh;
  }
  header {
    display: grid;
    place-content: center;
    padding: 48px;
    border-radius: 0 40px 40px 0;
  }
  .brand {
    font-size: 2.75rem;
  }
  main {
    align-self: center;
    margin: 24px auto;
  }
}
