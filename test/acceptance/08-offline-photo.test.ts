import { act, screen } from '@testing-library/react-native';
import { openLogMeal, photographMeal } from '@test/app/log-meal';
import { backend } from '@test/app/mock-backend';
import { pressControl } from '@test/app/render-app';

import { listDrafts } from '@/db/meals';

it('a photo estimate in airplane mode stores a draft and says "No connection"', async () => {
  const { services, database } = await openLogMeal();
  backend.isReachable = false;
  act(() => services.networkMonitor.setConnected(false));
  await photographMeal();

  await pressControl('Estimate');

  expect(screen.getByText('No connection, saved as draft')).toBeOnTheScreen();
  expect(listDrafts(database)).toMatchObject([
    { status: 'pendingReview', source: 'photo', photoUri: expect.stringMatching(/photo-1\.jpg$/) },
  ]);
  expect(services.fileStorage.listPaths()).toHaveLength(1);
});
