import { SECOND_MS } from '@dingdot/contract/time';

import { getElement, setVisible } from './dom';
import { setMessage } from './messages';

type RingButtonState = 'ready' | 'sending' | 'waiting';

let currentState: RingButtonState = 'ready';

export function isRingButtonReady(): boolean {
  return currentState === 'ready';
}

export function setRingButtonState(state: RingButtonState): void {
  currentState = state;
  const button = getElement('ring');
  button.className = state;
  // The disabled attribute would drop the keyboard focus.
  button.setAttribute('aria-disabled', String(state !== 'ready'));
  setMessage('ring-label', state === 'sending' ? 'sending' : 'ring');
  setVisible('countdown', state === 'waiting');
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Disables the button for `durationSeconds`, then calls `onEnd`. */
export function startCountdown(durationSeconds: number, onEnd: () => void): void {
  // Timers pause while the phone is locked, so each step reads the clock.
  const endTime = Date.now() + durationSeconds * SECOND_MS;

  function updateCountdown() {
    const remainingSeconds = Math.ceil((endTime - Date.now()) / SECOND_MS);
    if (remainingSeconds > 0) {
      getElement('countdown').textContent = formatDuration(remainingSeconds);
      setTimeout(updateCountdown, SECOND_MS);
    } else {
      setRingButtonState('ready');
      onEnd();
    }
  }

  setRingButtonState('waiting');
  updateCountdown();
}
