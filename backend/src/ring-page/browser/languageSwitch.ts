import { findElement, setVisible } from './dom';
import { sendRequest } from './http';
import { applyTranslation, readTranslation } from './messages';
import { updateNoteStatus } from './noteField';

/** Translates in place: a navigation would discard the note, the photo and the wait for a reply. */
async function changeLanguage(select: HTMLSelectElement): Promise<void> {
  const code = select.value;
  const url = `?lang=${code}`;
  const response = await sendRequest(url);
  // The visitor chose another language during the request.
  if (select.value !== code) return;

  const page = new DOMParser().parseFromString(response?.body ?? '', 'text/html');
  if (!page.body.dataset.translation) {
    select.value = document.documentElement.lang;
    return;
  }
  applyTranslation(readTranslation(page));
  updateNoteStatus();
  history.replaceState(null, '', url);
}

export function initializeLanguageSwitch(): void {
  const select = findElement('language', HTMLSelectElement);
  select?.addEventListener('change', () => void changeLanguage(select));
  setVisible('language-submit', false);
}
