import { getElement, setVisible } from './dom';
import { getNote, initializeNoteField, setNote } from './noteField';
import { getPhoto, initializePhotoField, removePhoto } from './photoField';
import { pollReply } from './replyPolling';
import { sendRing } from './ringApi';
import { isRingButtonReady, setRingButtonState, startCountdown } from './ringButton';
import { setNotice, showFormView, showInactiveView, showReply, showSentView } from './views';

async function submitRing(): Promise<void> {
  if (!isRingButtonReady()) return;
  setRingButtonState('sending');
  setNotice(null);
  setVisible('ring-without-photo', false);
  // An edit during the request would be cleared without having been sent.
  getElement('attachments').inert = true;

  const { isChosen: isPhotoChosen, photo } = await getPhoto();
  const note = getNote();
  const outcome = await sendRing({ note, photo });
  setRingButtonState('ready');
  getElement('attachments').inert = false;

  switch (outcome.kind) {
    case 'sent':
      setNote('');
      removePhoto();
      setNotice(null);
      showSentView({
        isNoteOmitted: note !== '' && !outcome.receipt.noteAccepted,
        isPhotoOmitted: isPhotoChosen && !outcome.receipt.photoAccepted,
      });
      pollReply(outcome.receipt.eventId, showReply);
      break;
    case 'wait':
      setNotice('wait');
      startCountdown(outcome.retryAfterSeconds, () => setNotice(null));
      break;
    case 'failed':
      setNotice('failed');
      setVisible('ring-without-photo', photo !== null);
      break;
    case 'inactive':
      showInactiveView();
  }
}

export function initializeRingForm(): void {
  initializeNoteField();
  initializePhotoField();
  setVisible('chips', true);

  getElement('form-view').addEventListener('submit', (event) => {
    event.preventDefault();
    void submitRing();
  });
  getElement('ring-without-photo').addEventListener('click', () => {
    removePhoto();
    getElement('ring').focus();
    void submitRing();
  });
  getElement('ring-again').addEventListener('submit', (event) => {
    event.preventDefault();
    showFormView();
  });
}
