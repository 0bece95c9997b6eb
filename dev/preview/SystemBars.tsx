import { SECOND_MS, type Clock } from '@dingdot/contract/time';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Draws the iPhone's status bar and home indicator above the app and its modals. */
export function SystemBars({ clock }: { clock: Clock }) {
  const [time, setTime] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setTime(clock.now()), 10 * SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return createPortal(
    <>
      <div className="status-bar" aria-hidden data-time={format(time, 'h:mm')}>
        <svg width="78" height="13" viewBox="0 0 78 13" fill="currentColor">
          <rect y="8" width="3.2" height="4.5" rx="1" />
          <rect x="5" y="5.5" width="3.2" height="7" rx="1" />
          <rect x="10" y="3" width="3.2" height="9.5" rx="1" />
          <rect x="15" y="0.5" width="3.2" height="12" rx="1" />
          <g fill="none" stroke="currentColor">
            <path d="M26.5 4.8a10.6 10.6 0 0 1 15 0M29.4 7.8a6.5 6.5 0 0 1 9.2 0" strokeWidth="2" />
            <rect x="49.5" y="0.5" width="24" height="12" rx="3.8" opacity="0.4" />
          </g>
          <path d="M31.5 10a3.5 3.5 0 0 1 5 0L34 12.6z" />
          <rect x="51.2" y="2.2" width="20.6" height="8.6" rx="2.3" />
          <path d="M75 4.5a2.1 2.1 0 0 1 0 4z" opacity="0.4" />
        </svg>
      </div>
      <div className="dynamic-island" />
      <div className="home-indicator" />
    </>,
    document.body,
  );
}
