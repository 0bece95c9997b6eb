:root {
  color-scheme: light dark;
  --background: #f5f3ee;
  --card: #fff;
  --border: #292f3d1f;
  --control: #292f3d0f;
  --text: #151821;
  --text-secondary: #555b69;
  --text-tertiary: #666c7a;
  --accent: #5b3fd9;
  --success-rgb: 8 107 73;
  --warning-rgb: 133 82 0;
  --danger-rgb: 185 47 47;
  --neutral-rgb: 85 91 105;
  --warning-tint: #fff1ce;
  --danger-tint: #ffebea;
  --brand-rgb: 123 77 255;
  --primary-gradient: linear-gradient(115deg, #6a3df0, #c0268f);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1115;
    --card: #161a22;
    --border: #ffffff1a;
    --control: #ffffff12;
    --text: #f2f6fa;
    --text-secondary: #a9b1bf;
    --text-tertiary: #8b93a3;
    --accent: #a98eff;
    --success-rgb: 52 211 153;
    --warning-rgb: 251 191 77;
    --danger-rgb: 255 128 128;
    --neutral-rgb: 169 177 191;
    --warning-tint: #fbbf4d1a;
    --danger-tint: #ff80801a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
  margin: auto;
  padding: 0 16px max(12px, env(safe-area-inset-bottom));
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

main {
  flex: 1;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
  text-wrap: balance;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

svg {
  flex: none;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.mark {
  width: 1.5em;
  stroke-width: 3;
}

.section-label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.highlighted-card {
  padding: 18px 20px;
  border: 1.5px solid transparent;
  border-radius: 26px;
  background:
    linear-gradient(160deg, rgb(var(--brand-rgb) / 0.14), transparent 60%) padding-box,
    linear-gradient(var(--card), var(--card)) padding-box,
    linear-gradient(115deg, #7b4dff, #e63dad, #ffb45c) border-box;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
