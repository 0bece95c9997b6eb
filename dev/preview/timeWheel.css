.time-wheel {
  --row-height: 32px;
  display: flex;
  justify-content: center;
  position: relative;
  height: 216px;
  margin: 0 16px;
  color: #000;
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  mask-image: linear-gradient(transparent 4%, #000 42%, #000 58%, transparent 96%);

  &.dark {
    color: #fff;
  }

  &[inert] {
    opacity: 0.4;
  }

  /* The band behind the selected row. */
  &::before {
    content: '';
    position: absolute;
    inset: calc(50% - var(--row-height) / 2) 0;
    border-radius: 8px;
    background: rgb(120 120 128 / 18%);
    pointer-events: none;
  }

  [role='listbox'] {
    box-sizing: border-box;
    width: 64px;
    padding: calc(108px - var(--row-height) / 2) 0;
    overflow-y: auto;
    overscroll-behavior: contain;
    scroll-snap-type: y mandatory;
  }

  [role='option'] {
    line-height: var(--row-height);
    text-align: center;
    opacity: 0.45;
    cursor: pointer;
    scroll-snap-align: center;
  }

  [aria-selected='true'] {
    opacity: 1;
  }
}
