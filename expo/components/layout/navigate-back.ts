import { router } from 'expo-router';

/** A screen that a deep link opened can have nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
