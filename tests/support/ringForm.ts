export function createRingForm({ note, photo }: { note?: string; photo?: Buffer }) {
  const form = new FormData();
  if (photo) form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  if (note !== undefined) form.append('note', note);
  return form;
}
