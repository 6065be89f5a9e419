import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp, setAppState } from '@test/app/render-app';
import { TODAY } from '@test/fixtures/builders';

import { createMeasurement } from '@/db/measurements';

function findServerRecord(type) {
  return backend.records.findLast((record) => record.type === type);
}

async function pullEditFromOtherPhone(type, changedFields) {
  const record = findServerRecord(type);
  const data = { ...record.data, ...changedFields };
  backend.records.push({ ...record, data, updatedAt: new Date().toISOString() });
  await setAppState('active');
}

describe('an edit from another phone while a form is open', () => {
  it('survives a change to another field of the profile', async () => {
    const { services, profile } = await createSignedInPhone();
    await renderApp(services, `/profiles/${profile.id}`);
    await pullEditFromOtherPhone('profile', { name: 'Olena' });

    await fillField('Birth year', '1988');
    await pressControl('Save');

    expect(findServerRecord('profile').data).toMatchObject({ name: 'Olena', birthYear: 1988 });
  });

  it('survives a change to another target of the goal', async () => {
    const { services, profile } = await createSignedInPhone();
    await renderApp(services, `/profiles/${profile.id}`);
    await pullEditFromOtherPhone('goal', { waterMl: 2500 });

    await fillField('Calories', '1600');
    await pressControl('Save');

    expect(findServerRecord('goal').data).toMatchObject({ waterMl: 2500, kcal: 1600 });
  });

  it('survives a change to another field of the measurement', async () => {
    const { services, database, profile } = await createSignedInPhone();
    const measurement = { ...createEmptyMeasurement(TODAY), profileId: profile.id, weightKg: 70 };
    const { id } = createMeasurement(database, measurement);
    await renderApp(services, `/measurements/${id}`);
    await pullEditFromOtherPhone('measurement', { waistCm: 80 });

    await fillField('Weight', '71');
    await pressControl('Save');

    expect(findServerRecord('measurement').data).toMatchObject({ waistCm: 80, weightKg: 71 });
  });
});
