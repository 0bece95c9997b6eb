import { MAX_NOTE_LENGTH } from '@dingdot/contract/limits';
import { cleanText } from '@dingdot/contract/text';

import { findElement, getElement } from './dom';
import { setMessage } from './messages';

/** `maxlength` counts UTF-16 code units, of which the longest emoji has 15. */
const MAX_NOTE_CODE_UNITS = MAX_NOTE_LENGTH * 15;

const field = findElement('note', HTMLTextAreaElement);
const presetButtons = [...document.querySelectorAll<HTMLElement>('[data-preset]')];

/**
 * The contract's counter needs Unicode tables that exceed the page's size limit. A browser
 * without Intl.Segmenter counts code points, which only overstates the displayed length.
 */
function countGraphemes(text: string): number {
  return Array.from<unknown>('Segmenter' in Intl ? new Intl.Segmenter().segment(text) : text)
    .length;
}

function getText(): string {
  return cleanText(field?.value ?? '');
}

function findSelectedPreset(): HTMLElement | undefined {
  return presetButtons.find((button) => button.textContent === getText());
}

/** A preset that is the whole note goes out in English, the language of the owner's app. */
export function getNote(): string {
  return findSelectedPreset()?.dataset.preset ?? getText();
}

export function updateNoteStatus(): void {
  if (!field) return;

  const length = countGraphemes(getText());
  getElement('note-counter').textContent = `${length}/${MAX_NOTE_LENGTH}`;
  const isTooLong = length > MAX_NOTE_LENGTH;
  // Rewriting an unchanged live region would repeat its announcement on every keystroke.
  if (isTooLong !== getElement('note-warning').hasChildNodes()) {
    setMessage('note-warning', isTooLong ? 'noteTooLong' : null);
  }
  const selectedPreset = findSelectedPreset();
  for (const button of presetButtons) {
    button.setAttribute('aria-pressed', String(button === selectedPreset));
  }
}

export function setNote(text: string): void {
  if (field) field.value = text;
  updateNoteStatus();
}

/** Toggles the preset, but never replaces text that the visitor typed. */
function applyPreset(button: HTMLElement): void {
  const preset = button.textContent;
  const selectedPreset = findSelectedPreset();
  const text = getText();
  if (selectedPreset === button) setNote('');
  else if (selectedPreset || !text) setNote(preset);
  else if (!text.startsWith(preset)) setNote(`${preset}: ${text}`);
}

export function initializeNoteField(): void {
  if (!field) return;

  field.maxLength = MAX_NOTE_CODE_UNITS;
  field.addEventListener('input', updateNoteStatus);
  // A note is one line, so Enter closes the phone's keyboard and uncovers Ring.
  field.enterKeyHint = 'done';
  field.addEventListener('beforeinput', (event) => {
    if (event.inputType !== 'insertLineBreak') return;
    event.preventDefault();
    getElement('ring').focus();
  });
  for (const button of presetButtons) button.addEventListener('click', () => applyPreset(button));
  updateNoteStatus();
}
