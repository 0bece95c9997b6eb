import type { TagResult, TagWriter } from '@dingdot/frontend/services/ports';
import { createStore } from 'zustand/vanilla';

import { createFakeTag, lockFakeTag, writeFakeTag, type FakeTag } from './fakeTag';

interface TagSession {
  applyToTag: (tag: FakeTag) => TagResult;
  resolve: (result: TagResult) => void;
}

/** A session stays open until `presentTag`, `endSession` or `cancelSession`. */
export function createFakeTagWriter() {
  const state = createStore(() => ({ hasHardware: true, lastTag: null as FakeTag | null }));
  const session = createStore<TagSession | null>(() => null);

  function runSession(applyToTag: TagSession['applyToTag']) {
    return new Promise<TagResult>((resolve) => {
      if (!state.getState().hasHardware) resolve('unsupported');
      // Core NFC allows one session at a time.
      else if (session.getState()) resolve('failed');
      else session.setState({ applyToTag, resolve }, true);
    });
  }

  function getOpenSession(): TagSession {
    const openSession = session.getState();
    if (!openSession) throw new Error('No NFC session is open');
    return openSession;
  }

  function endSession(result: TagResult) {
    const { resolve } = getOpenSession();
    session.setState(null, true);
    resolve(result);
  }

  const port: TagWriter = {
    isSupported: () => Promise.resolve(state.getState().hasHardware),
    writeUrl: (url) => runSession((tag) => writeFakeTag(tag, url)),
    lockTag: (expectedUrl) => runSession((tag) => lockFakeTag(tag, expectedUrl)),
    cancelSession() {
      if (session.getState()) endSession('cancelled');
      return Promise.resolve();
    },
  };

  return {
    ...port,
    state,
    session,
    /** Ends the open session with `result`, such as 'connectionLost', and changes no tag. */
    endSession,
    isSessionOpen: () => session.getState() !== null,
    setSupported: (hasHardware: boolean) => state.setState({ hasHardware }),
    getLastTag: () => state.getState().lastTag,
    /** Runs the open session's operation on `tag`, which it mutates and returns. */
    presentTag: (tag = createFakeTag()) => {
      endSession(getOpenSession().applyToTag(tag));
      state.setState({ lastTag: tag });
      return tag;
    },
  };
}
