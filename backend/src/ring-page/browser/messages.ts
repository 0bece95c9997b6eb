import type { MessageKey, Translation } from '../translations/en';
import { getElement } from './dom';

export function readTranslation(page: Document): Translation {
  return JSON.parse(page.body.dataset.translation ?? '') as Translation;
}

let { messages } = readTranslation(document);

/** Shows the message `key` in the element `id`, or empties the element if `key` is null. */
export function setMessage(id: string, key: MessageKey | null): void {
  const element = getElement(id);
  element.dataset.message = key ?? '';
  element.textContent = key && messages[key];
}

export function applyTranslation(translation: Translation): void {
  messages = translation.messages;
  document.documentElement.lang = translation.code;
  document.documentElement.dir = translation.direction;
  document.getElementById('note')?.setAttribute('placeholder', messages.notePlaceholder);
  for (const element of document.querySelectorAll<HTMLElement>('[data-message]')) {
    const key = element.dataset.message as MessageKey | '';
    if (key) element.textContent = messages[key];
  }
}
