@import './base.css';

body {
  max-width: 42rem;
  line-height: 1.5;
}

header a,
footer a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}

header {
  padding: 12px 0 24px;
}

header a {
  color: inherit;
  font-size: 1.1875rem;
}

footer {
  display: flex;
  justify-content: center;
  gap: 32px;
  margin-top: 32px;
}

h2 {
  margin-top: 32px;
  font-size: 1.1875rem;
  font-weight: 600;
}

p {
  margin-top: 8px;
}

p,
dd,
li {
  color: var(--text-secondary);
}

dt,
strong {
  color: var(--text);
  font-weight: 600;
}

.hero {
  margin-bottom: 32px;
  font-size: 1.125rem;
  text-align: center;
  text-wrap: balance;
}

.hero .mark {
  width: 120px;
  margin-bottom: 12px;
}

.highlighted-card {
  margin-top: 24px;
}

.highlighted-card h2 {
  margin: 0;
}

.card {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}

dd + dt,
li + li {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.retention {
  margin-top: 4px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.steps li {
  display: grid;
  grid-template-columns: 2.375rem 1fr;
  column-gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  grid-row: span 2;
  align-self: start;
  border-radius: 12px;
  background: rgb(var(--brand-rgb) / 0.14);
  color: var(--accent);
  font-weight: 700;
  line-height: 2.375rem;
  text-align: center;
}
