button,
select,
textarea {
  border: 0;
  color: inherit;
  font: inherit;
}

button,
select,
.chip,
.button {
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

.icon {
  width: 1.3em;
  height: 1.3em;
  stroke: currentColor;
  stroke-width: 1.6;
}

.chip,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 1px solid transparent;
  background: var(--control);
  color: var(--text);
  font-weight: 600;
}

.chip {
  position: relative;
  min-height: 2.75rem;
  padding: 0 13px;
  border-radius: 1.375rem;
  font-size: 0.875rem;
}

.chip[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}

.button {
  width: 100%;
  min-height: 3.375rem;
  padding: 8px 16px;
  border-color: var(--border);
  border-radius: 16px;
  text-decoration: none;
}

.primary {
  border: 0;
  background: var(--primary-gradient);
  color: #fff;
}

:is(button, .chip, a):active {
  opacity: 0.85;
}

.notice {
  display: flex;
  gap: 8px;
  margin-top: 12px;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--warning-tint);
  color: rgb(var(--warning-rgb));
  font-size: 0.875rem;
  font-weight: 600;
  text-align: start;
}

[data-notice='failed'] {
  background: var(--danger-tint);
  color: rgb(var(--danger-rgb));
}

@media (prefers-reduced-motion: no-preference) {
  button,
  .chip,
  .button {
    transition: transform 90ms;
  }

  :is(button, .chip, .button):active {
    transform: scale(0.985);
  }
}
