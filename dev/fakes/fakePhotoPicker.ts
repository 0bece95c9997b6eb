import type { PhotoPicker, PickedPhoto } from '@dingdot/frontend/services/ports';

import { createFaultInjector } from './faultInjector';

/** Behaves as if the user cancels, until `setPhoto` provides a photo. */
export function createFakePhotoPicker() {
  const faults = createFaultInjector<keyof PhotoPicker>();
  let photo: PickedPhoto | null = null;

  return {
    faults,
    pickPhoto: async () => {
      await faults.intercept('pickPhoto');
      return photo;
    },
    deletePhoto: () => faults.intercept('deletePhoto'),
    setPhoto: (nextPhoto: PickedPhoto | null) => {
      photo = nextPhoto;
    },
  };
}
