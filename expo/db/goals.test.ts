import { buildGoal, buildProfile } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { listGoalsForRange, saveGoal } from './goals';
import { createProfile } from './profiles';

it.each([
  ['ends before the first goal', '2025-12-01', '2025-12-31', ['2026-01-10']],
  ['starts before the first goal', '2026-01-01', '2026-02-28', ['2026-01-10', '2026-02-10']],
  ['lies between two goals', '2026-02-20', '2026-02-28', ['2026-02-10']],
  ['starts and ends on a goal change', '2026-02-10', '2026-03-10', ['2026-02-10', '2026-03-10']],
  ['starts after the last goal', '2026-06-01', '2026-06-30', ['2026-03-10']],
])('lists the goals of a range that %s', async (_case, startDate, endDate, expectedDates) => {
  const database = await createPhoneDatabase();
  const mum = createProfile(database, buildProfile());
  const dad = createProfile(database, buildProfile({ name: 'Dad' }));
  for (const effectiveDate of ['2026-01-10', '2026-02-10', '2026-03-10']) {
    saveGoal(database, mum.id, buildGoal({ effectiveDate }));
  }
  saveGoal(database, dad.id, buildGoal({ effectiveDate: '2026-02-15' }));

  const goals = listGoalsForRange(database, mum.id, { startDate, endDate });

  expect(goals.map((goal) => goal.effectiveDate)).toEqual(expectedDates);
});
