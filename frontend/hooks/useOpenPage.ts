import { useMutation } from '@tanstack/react-query';

import { showToast } from '../components/ui/toast';
import { useServices } from './useServices';

/** Returns a function that opens one of the backend's pages in the browser. */
export function useOpenPage() {
  const { apiUrl, systemSettings } = useServices();
  return useMutation({
    mutationFn: (path: '/terms' | '/privacy') => systemSettings.openUrl(apiUrl + path),
    onError: () => showToast('error', "Couldn't open the browser."),
  }).mutate;
}
