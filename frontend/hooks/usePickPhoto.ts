import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';

export function usePickPhoto() {
  const { photoPicker } = useServices();
  return useMutation({ mutationFn: () => photoPicker.pickPhoto() });
}
