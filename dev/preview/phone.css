.phone {
  --inset-top: 59px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* react-native-safe-area-context measures an element whose padding is env(safe-area-inset-*). */
.phone body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* iOS keeps the layout of a covered screen. Without a layout, FlashList mounts every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Inter replaces the system font. Icon fonts set an inline font-family. */
.phone body :not([style*='font-family']) {
  font-family: Inter, system-ui, sans-serif;
}

/* iOS draws neither scroll bar tracks nor focus outlines on fields. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

/* react-native-web draws a Material switch, as a track, a thumb and an input. iOS draws this one. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    inset-inline-start: 2px;
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &:has(> :checked) > :nth-child(2) {
    inset-inline-start: 22px;
  }
}

.status-bar,
.dynamic-island,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

/* The blend mode keeps both visible on a dark and on a light screen. */
.status-bar,
.home-indicator {
  color: #fff;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px 0 50px;
  font-size: 16px;
  font-weight: 600;
}

.status-bar::before {
  content: attr(data-time);
}

.dynamic-island {
  top: 11px;
  left: calc(50% - 61px);
  width: 122px;
  height: 36px;
  border-radius: 18px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 69px);
  width: 138px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.print-frame {
  position: fixed;
  visibility: hidden;
}

/* The iPhone SE has a home button and a short status bar. */
@media (max-height: 700px) {
  .phone {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding: 0 8px;
    font-size: 12px;
  }

  .status-bar svg {
    height: 10px;
    width: 60px;
  }

  .dynamic-island,
  .home-indicator {
    display: none;
  }
}
