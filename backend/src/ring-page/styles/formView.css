#form-view {
  display: flex;
  flex: 1;
  flex-direction: column;
}

[for='note'] {
  display: block;
  margin: 0 4px 6px;
}

.note {
  margin-bottom: 10px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

.note:focus-within {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

#note {
  display: block;
  width: 100%;
  min-height: 2.75rem;
  max-height: 5.5rem;
  margin-top: 12px;
  padding: 0 16px;
  field-sizing: content;
  outline: none;
  background: none;
  resize: none;
}

/* An empty field with dir="auto" is left-to-right, which would misplace an Arabic placeholder. */
#note:placeholder-shown {
  direction: inherit;
}

::placeholder {
  color: var(--text-tertiary);
}

.note p {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  min-height: 1.625rem;
  padding: 2px 16px 6px;
  color: var(--text-tertiary);
  font-size: 0.75rem;
}

#note-warning:not(:empty),
#note-warning:not(:empty) + * {
  color: rgb(var(--danger-rgb));
  font-weight: 600;
}

#note-counter {
  flex: none;
}

#chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

#photo-picker {
  margin-inline-start: auto;
}

#photo-picker:only-child {
  margin: auto;
}

/* The invisible input covers its label, so that it keeps its native behavior. */
#photo-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: inherit;
}

#photo-picker:focus-within {
  outline: 2px solid var(--accent);
}

#photo-preview {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 10px;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  font-weight: 600;
}

#photo-thumbnail {
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--control);
  object-fit: cover;
}

#remove-photo {
  flex: none;
  width: 2.75rem;
  margin-inline: auto 2px;
  padding: 0;
}

.ring-area {
  --button-size: clamp(8.5rem, 22.5vh, 11.75rem);
  --halo-size: min(100% - 12px, var(--button-size) * 1.6);
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 20px 0;
  overflow: hidden;
}

/* Two halos, which shrink to the space that is left around the button. */
.ring-area::before,
.ring-area::after {
  content: '';
  position: absolute;
  height: var(--halo-size);
  aspect-ratio: 1;
  border: 1px solid rgb(var(--brand-rgb) / 0.16);
  border-radius: 50%;
  background: rgb(var(--brand-rgb) / 0.04);
}

.ring-area::after {
  height: calc((var(--halo-size) + var(--button-size)) / 2);
  border-color: rgb(var(--brand-rgb) / 0.32);
  background: rgb(var(--brand-rgb) / 0.08);
}

#ring {
  position: relative;
  z-index: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: var(--button-size);
  height: var(--button-size);
  padding: 0 8px 4px;
  border: 1px solid transparent;
  border-radius: 50%;
  outline-offset: 4px;
  background: var(--primary-gradient) border-box;
  box-shadow: 0 6px 20px rgb(var(--brand-rgb) / 0.4);
  color: #fff;
  font-size: calc(var(--button-size) * 0.135);
  font-weight: 700;
  line-height: 1.2;
}

#ring .icon {
  width: 2.3em;
  height: 2.3em;
  margin-bottom: 2px;
  fill: currentColor;
}

#ring[aria-disabled='true'] {
  cursor: default;
}

#ring.sending {
  font-size: calc(var(--button-size) * 0.115);
}

#ring.waiting {
  border-color: var(--border);
  background: var(--card);
  box-shadow: none;
  color: var(--text-secondary);
}

#countdown {
  font-size: 0.75em;
  font-variant-numeric: tabular-nums;
}

@media (prefers-reduced-motion: no-preference) {
  #ring.sending {
    animation: ripple 700ms ease-out;
  }
}

@keyframes ripple {
  from {
    box-shadow: 0 0 0 0 rgb(var(--brand-rgb) / 0.6);
  }

  to {
    box-shadow: 0 0 0 48px transparent;
  }
}
