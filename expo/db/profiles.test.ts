import { buildProfile } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { createProfile, listProfiles } from './profiles';

it('orders profiles with the same `createdAt` by id, whichever was stored first', async () => {
  const ids = ['b0000000-0000-4000-8000-000000000000', 'a0000000-0000-4000-8000-000000000000'];
  const database = await createPhoneDatabase({ createId: () => ids.shift() });
  createProfile(database, buildProfile({ name: 'Dad' }));
  createProfile(database, buildProfile({ name: 'Mum' }));

  expect(listProfiles(database)).toMatchObject([{ name: 'Mum' }, { name: 'Dad' }]);
});
