import { getDayRange } from '@miska/core/calendar/local-date';
import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';
import { TODAY } from '@test/fixtures/builders';

import { listWaterEntries } from '@/db/water-entries';

it('+8 fl oz adds 8 fl oz to the card and stores 237 ml', async () => {
  const { services, database, profile } = await createSignedInPhone({
    preferences: { units: 'us' },
  });
  await renderApp(services);

  await pressControl('+8 fl oz of water');

  expect(screen.getByText('8 / 68 fl oz')).toBeOnTheScreen();
  expect(listWaterEntries(database, profile.id, getDayRange(TODAY))).toMatchObject([{ ml: 237 }]);
});
