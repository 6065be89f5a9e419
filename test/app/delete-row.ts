import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork } from './render-app';

/** Deletes a swipeable row through its accessibility action: Jest cannot perform the gesture. */
export async function deleteRow(name: string | RegExp): Promise<void> {
  const row = await screen.findByRole('button', { name });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushPendingWork();
}
