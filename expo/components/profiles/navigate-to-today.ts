import { router } from 'expo-router';

/** Also closes Profiles, which is between the tabs and a profile's form. */
export function navigateToToday(): void {
  router.dismissTo('/');
}
