import { Linking } from 'react-native';

import type { Session } from '@/use-cases/open-session';

/** The `widgetURL` of every widget. */
const WIDGET_URL = 'miska:///';

/** The router opens Today for a widget tap. This selects the day that the widget shows. */
export function subscribeToWidgetLink({ calendarStore }: Session): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url === WIDGET_URL) {
      const { today, selectDate } = calendarStore.getState();
      selectDate(today);
    }
  });
  return () => subscription.remove();
}
