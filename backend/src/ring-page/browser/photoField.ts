import { findElement, getElement, setVisible } from './dom';
import { resizePhoto } from './resizePhoto';
import { setNotice } from './views';

const input = findElement('photo-input', HTMLInputElement);
const thumbnail = findElement('photo-thumbnail', HTMLImageElement);

/** Resolves with null if the chosen file is unreadable. Null while no file is chosen. */
let pendingPhoto: Promise<Blob | null> | null = null;

/** Waits for a resize in progress, so that an early tap on Ring still sends the photo. */
export async function getPhoto(): Promise<{ isChosen: boolean; photo: Blob | null }> {
  return { isChosen: pendingPhoto !== null, photo: await pendingPhoto };
}

function setPreviewVisible(isVisible: boolean): void {
  setVisible('photo-preview', isVisible);
  setVisible('photo-picker', !isVisible);
}

export function removePhoto(): void {
  if (!input || !thumbnail) return;

  pendingPhoto = null;
  // Otherwise, choosing the same file again would fire no change event.
  input.value = '';
  URL.revokeObjectURL(thumbnail.src);
  thumbnail.removeAttribute('src');
  setPreviewVisible(false);
  setVisible('ring-without-photo', false);
}

async function attachPhoto(file: File): Promise<void> {
  const resizing = resizePhoto(file).catch(() => null);
  pendingPhoto = resizing;
  if (getElement('notice').dataset.notice === 'photoUnreadable') setNotice(null);
  setPreviewVisible(true);
  getElement('remove-photo').focus();

  const photo = await resizing;
  // The visitor removed or replaced the photo during the resize.
  if (pendingPhoto !== resizing) return;

  if (photo) {
    thumbnail?.setAttribute('src', URL.createObjectURL(photo));
  } else {
    removePhoto();
    setNotice('photoUnreadable');
    input?.focus();
  }
}

export function initializePhotoField(): void {
  if (!input) return;

  input.addEventListener('change', () => {
    const file = input.files?.[0];
    if (file) void attachPhoto(file);
  });
  getElement('remove-photo').addEventListener('click', () => {
    removePhoto();
    input.focus();
  });
}
