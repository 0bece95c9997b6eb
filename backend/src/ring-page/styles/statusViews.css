.status {
  --tone-rgb: var(--neutral-rgb);
  margin: auto 0;
  padding: 16px 0 12vh;
  text-align: center;
}

.success {
  --tone-rgb: var(--success-rgb);
  margin: 0;
  padding: 8px 0 16px;
}

.warning {
  --tone-rgb: var(--warning-rgb);
}

.emblem {
  width: clamp(8rem, 23.5vh, 12.5rem);
  margin: 0 auto 24px;
  color: rgb(var(--tone-rgb));
  background: radial-gradient(
    closest-side,
    rgb(var(--tone-rgb) / 0.14) calc(58% - 1.5px),
    rgb(var(--tone-rgb) / 0.6) calc(58% - 0.5px),
    rgb(var(--tone-rgb) / 0.07) calc(58% + 0.5px) calc(79% - 1.5px),
    rgb(var(--tone-rgb) / 0.36) calc(79% - 0.5px),
    rgb(var(--tone-rgb) / 0.035) calc(79% + 0.5px) calc(100% - 2px),
    rgb(var(--tone-rgb) / 0.2) calc(100% - 1px),
    rgb(var(--tone-rgb) / 0)
  );
}

.emblem .icon {
  display: block;
  width: 100%;
  height: auto;
  padding: 35%;
}

.status :is(h1, h2) {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.3;
  text-wrap: balance;
}

.status > p {
  margin-top: 8px;
  color: var(--text-secondary);
  text-wrap: balance;
}

.status .button,
#reply {
  margin-top: 20px;
}

#reply {
  text-align: start;
}

#reply-text {
  margin-top: 4px;
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
}

@media (prefers-reduced-motion: no-preference) {
  .success .emblem,
  #reply {
    animation: enter 220ms ease-out;
  }
}

@keyframes enter {
  from {
    transform: scale(0.9);
  }
}
