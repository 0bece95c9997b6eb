import { REPLY_WINDOW_MS, type Reply } from '@dingdot/contract/replies';

import { getElement, setVisible } from './dom';
import { setMessage } from './messages';

const VIEWS = ['form', 'sent', 'inactive'] as const;

let replyHintTimer: number | undefined;

/** Moving the focus makes a screen reader announce the new view. */
function showView(visibleView: (typeof VIEWS)[number], focusedId: string): void {
  for (const view of VIEWS) setVisible(`${view}-view`, view === visibleView);
  setVisible('door', visibleView !== 'inactive');
  getElement(focusedId).focus();
}

export function showFormView(): void {
  showView('form', 'ring');
}

export function showInactiveView(): void {
  showView('inactive', 'inactive-title');
}

export function showSentView(omissions: { isNoteOmitted: boolean; isPhotoOmitted: boolean }): void {
  setVisible('note-omitted', omissions.isNoteOmitted);
  setVisible('photo-omitted', omissions.isPhotoOmitted);
  setVisible('reply', false);
  setVisible('reply-hint', true);
  clearTimeout(replyHintTimer);
  replyHintTimer = setTimeout(() => setVisible('reply-hint', false), REPLY_WINDOW_MS);
  showView('sent', 'sent-title');
}

/** Also interrupts a visitor who has returned to the form; the form keeps its content. */
export function showReply(reply: Reply): void {
  setMessage('reply-text', reply);
  setVisible('reply', true);
  setVisible('reply-hint', false);
  if (getElement('sent-view').hidden) showView('sent', 'reply');
}

export function setNotice(notice: 'wait' | 'failed' | 'photoUnreadable' | null): void {
  getElement('notice').dataset.notice = notice ?? '';
  setVisible('notice', notice !== null);
  setMessage('notice-text', notice);
}
