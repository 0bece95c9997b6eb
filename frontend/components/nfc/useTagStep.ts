import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { TagResult } from '../../services/ports';
import { playHaptic } from '../ui/haptics';
import type { TagOperation, TagStep } from './tagStep';

const INITIAL_STEP: TagStep = { name: 'scanning', operation: 'write' };

interface TagCallbacks {
  onCancel: () => void;
  onWritten: () => void;
}

/**
 * Holds the sheet's step, and keeps an NFC session open for as long as that step is 'scanning'.
 * A different `ringUrl` restarts with a write; null cancels the session.
 */
export function useTagStep(ringUrl: string | null, { onCancel, onWritten }: TagCallbacks) {
  const { tagWriter } = useServices();
  const [step, setStep] = useState(INITIAL_STEP);
  const [previousRingUrl, setPreviousRingUrl] = useState(ringUrl);
  const sessionQueueRef = useRef(Promise.resolve());

  if (ringUrl !== previousRingUrl) {
    setPreviousRingUrl(ringUrl);
    setStep(INITIAL_STEP);
  }

  const handleResult = useEffectEvent((operation: TagOperation, result: TagResult) => {
    if (result === 'cancelled') {
      onCancel();
    } else if (result === 'succeeded') {
      playHaptic('success');
      setStep({ name: operation === 'write' ? 'written' : 'locked' });
      if (operation === 'write') onWritten();
    } else {
      playHaptic('error');
      setStep({ name: 'failed', operation, failure: result });
    }
  });

  useEffect(() => {
    if (ringUrl === null || step.name !== 'scanning') return;
    const { operation } = step;
    const controller = new AbortController();

    async function runSession(url: string) {
      const cancelSession = () => void tagWriter.cancelSession();
      controller.signal.addEventListener('abort', cancelSession);
      const result = await (operation === 'write'
        ? tagWriter.writeUrl(url)
        : tagWriter.lockTag(url));
      controller.signal.removeEventListener('abort', cancelSession);
      if (!controller.signal.aborted) handleResult(operation, result);
    }

    // iOS allows one session at a time, and a cancelled one takes a moment to close.
    sessionQueueRef.current = sessionQueueRef.current.then(() =>
      controller.signal.aborted ? undefined : runSession(ringUrl),
    );
    return () => controller.abort();
  }, [ringUrl, step, tagWriter]);

  return { step, setStep };
}
