@import './base.css';
@import './controls.css';
@import './formView.css';
@import './statusViews.css';

[hidden] {
  display: none !important;
}

/* These elements take focus only so that screen readers announce them. */
[tabindex='-1'] {
  outline: none;
}

/* Letter spacing breaks the joins of Arabic and Devanagari. */
:is(:lang(ar), :lang(hi)) .section-label {
  font-size: 0.875rem;
  letter-spacing: 0;
}

:is(:lang(ar), :lang(hi)) h1 {
  line-height: 1.45;
}

body {
  max-width: 28rem;
}

main {
  display: flex;
  flex-direction: column;
}

header {
  /* The top margin shrinks first on a short screen. */
  padding: clamp(12px, 16vh - 90px, 48px) 0 clamp(12px, 8vh - 42px, 24px);
  text-align: center;
}

header p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

header .long {
  font-size: 1.375rem;
}

footer {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

footer > * {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
}

#language-submit {
  margin-block: 8px;
}

footer form {
  flex-wrap: wrap;
  /* iOS zooms in on a focused menu whose text is under 16 px. */
  font-size: 1rem;
}

footer a {
  padding: 0 12px;
  color: inherit;
  line-height: 2.75rem;
  text-decoration: none;
}

.language {
  position: relative;
  display: flex;
  align-items: center;
}

.language .icon {
  position: absolute;
  inset-inline-start: 12px;
  pointer-events: none;
}

select {
  height: 2.75rem;
  padding-block: 0;
  padding-inline: 2.5rem 12px;
  border-radius: 22px;
  background: var(--background);
  line-height: 2.75rem;
  appearance: none;
  field-sizing: content;
}
