import type { OwnerRegistration } from '@dingdot/contract/schemas/owners';
import type { RingReceipt } from '@dingdot/contract/schemas/rings';

import type { PickedPhoto } from '../ports';
import type { SendRequest } from './httpClient';

function createRingForm(note: string, photo: PickedPhoto): FormData {
  const form = new FormData();
  form.append('note', note);
  // React Native's FormData takes a file descriptor where the DOM's type declares a Blob.
  form.append('photo', photo.formPart as Blob);
  return form;
}

/** The routes that need no owner token. */
export function createPublicApi(send: SendRequest) {
  return {
    registerOwner: async () =>
      (await send<OwnerRegistration>({ method: 'POST', url: '/owners', data: {} })).ownerToken,
    sendRing: (token: string, note: string, photo: PickedPhoto | null) =>
      send<RingReceipt>({
        method: 'POST',
        url: `/ring/${token}`,
        data: photo ? createRingForm(note, photo) : { note },
      }),
  };
}

export type PublicApi = ReturnType<typeof createPublicApi>;
