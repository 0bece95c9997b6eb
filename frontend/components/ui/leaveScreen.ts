import { router } from 'expo-router';

/** Goes back, or to Dots if a link opened the current screen and there is no history. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
