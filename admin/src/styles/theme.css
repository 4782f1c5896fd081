/* The phone app's colors and type, from app/src/theme. */
:root {
  color-scheme: light dark;
  --background: #f5f6f8;
  --auth-background: #fbf7ee;
  --surface: #ffffff;
  --surface-muted: #eef0f3;
  --border: #e5e7eb;
  --border-strong: #868f9d;
  --text: #111827;
  --text-secondary: #586173;
  --primary: #15773a;
  --on-primary: #ffffff;
  --primary-tint: #e6f3ea;
  --danger: #b91c1c;
  --danger-tint: #fdecec;
  --danger-surface: #b91c1c;
  --on-danger-surface: #ffffff;
  --warning: #92500a;
  --warning-tint: #fdf1dc;
  --overlay: rgb(17 24 39 / 45%);
  --shadow: rgb(17 24 39 / 12%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --auth-background: #0b1220;
    --surface: #141c2b;
    --surface-muted: #1e293b;
    --border: #273244;
    --border-strong: #6b778c;
    --text: #f8fafc;
    --text-secondary: #a3adbd;
    --primary: #4ade80;
    --on-primary: #06240f;
    --primary-tint: #14332a;
    --danger: #fca5a5;
    --danger-tint: #3b1d26;
    --warning: #fcd34d;
    --warning-tint: #362d1b;
    --overlay: rgb(0 0 0 / 62%);
    --shadow: rgb(0 0 0 / 45%);
  }
}

* {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
dl,
dd,
blockquote {
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 "Inter Variable",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h1:focus {
  outline: none;
}

h2 {
  font-size: 1.1875rem;
  line-height: 1.3;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    animation: none !important;
  }
}
