import { NOW } from '@test/fixtures/builders';
import { startTestServer } from '@test/server/start-test-server';
import { pullRecords } from '@test/server/sync-records';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { hasErrorCode } from '@/api/api-error';
import { countUnsyncedRecords } from '@/db/dirty-records';
import { records } from '@/db/schema';
import { runSync } from '@/sync/run-sync';

import { getLabel, listExpectedLabels } from './conflict-model';
import { changeEpoch, createBackup, setPlan } from './server-operations';
import { applyEdit, EDIT_ACTIONS } from './simulated-edits';
import {
  createSyncPhone,
  dropResponse,
  interceptFirstResponse,
  listLiveRecords,
  syncInOrder,
} from './sync-phone';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
/** One less than the pro plan allows, since a phone with no profile always creates one. */
const MAX_PROFILE_COUNT = 7;
const INITIAL_ACTIONS = [
  'createProfile',
  'createProfile',
  'createProfile',
  'createMeal',
  'createMeal',
];

const phoneIndexArbitrary = fc.nat(2);
const callArbitrary = fc.constantFrom('pushRecords', 'pullRecords');
const editArbitrary = fc.record({
  // A move is the edit with the most ways to conflict, so it is the most frequent one.
  action: fc.constantFrom(...EDIT_ACTIONS, 'moveMeal', 'moveMeal'),
  profileIndex: fc.nat(3),
  mealIndex: fc.nat(2),
});

function buildStepArbitrary(weight, kind, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), phoneIndex: phoneIndexArbitrary, ...fields }),
  };
}

const stepArbitrary = fc.oneof(
  buildStepArbitrary(16, 'edit', { edit: editArbitrary }),
  buildStepArbitrary(5, 'sync'),
  buildStepArbitrary(5, 'loseResponse', { call: callArbitrary }),
  buildStepArbitrary(4, 'editDuringRequest', { call: callArbitrary, edit: editArbitrary }),
  buildStepArbitrary(2, 'setClock', { offsetMs: fc.constantFrom(0, -86_400_000, 86_400_000) }),
  buildStepArbitrary(1, 'setPlan', { plan: fc.constantFrom('free', 'pro') }),
  buildStepArbitrary(1, 'createBackup'),
  buildStepArbitrary(1, 'restoreBackup'),
  buildStepArbitrary(1, 'changeEpoch'),
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function runEdit({ history }, phone, edit) {
  const profileCount = new Set(history.map(({ profileId }) => profileId)).size;
  if (edit.action === 'createProfile' && profileCount >= MAX_PROFILE_COUNT) {
    return;
  }
  // Three writes share each tick, which produces ties between phones.
  phone.clock.nowMs = NOW.getTime() + Math.floor(history.length / 3) * 1000 + phone.clockOffsetMs;
  const write = applyEdit(phone, edit, history.length + 1);
  if (write) {
    const row = phone.database.orm.select().from(records).where(eq(records.id, write.id)).get();
    history.push({ ...write, updatedAtMs: row.updatedAtMs });
  }
}

async function createSimulation() {
  const client = await server.signIn();
  const phones = [];
  for (let index = 0; index < 3; index += 1) {
    phones.push({
      ...(await createSyncPhone(server.url, client)),
      clockOffsetMs: 0,
      deletedMeals: [],
    });
  }
  const simulation = { client, phones, history: [], isEpochStale: false };
  for (const action of INITIAL_ACTIONS) {
    runEdit(simulation, phones[0], { action, profileIndex: 0, mealIndex: 0 });
  }
  await syncInOrder(phones[0], phones[1]);
  return { ...simulation, restoreBackup: await createBackup(server, client.account.id) };
}

async function runStep(simulation, step) {
  const phone = simulation.phones[step.phoneIndex];
  const accountId = simulation.client.account.id;
  switch (step.kind) {
    case 'edit':
      return runEdit(simulation, phone, step.edit);
    case 'sync':
      return runSync(phone);
    case 'loseResponse':
      return runSync(interceptFirstResponse(phone, step.call, dropResponse)).catch((error) =>
        expect(hasErrorCode(error, 'no_connection')).toBe(true),
      );
    case 'editDuringRequest':
      return runSync(
        interceptFirstResponse(phone, step.call, () => runEdit(simulation, phone, step.edit)),
      );
    case 'setClock':
      phone.clockOffsetMs = step.offsetMs;
      return;
    case 'setPlan':
      return setPlan(server, accountId, step.plan);
    case 'createBackup':
      simulation.restoreBackup = await createBackup(server, accountId);
      return;
    case 'restoreBackup':
      // Phones can sync before the operator changes the epoch.
      simulation.isEpochStale = true;
      return simulation.restoreBackup();
    case 'changeEpoch':
      simulation.isEpochStale = false;
      return changeEpoch(server, accountId);
  }
}

async function finishSimulation({ client, phones, isEpochStale }) {
  await setPlan(server, client.account.id, 'pro');
  if (isEpochStale) {
    await changeEpoch(server, client.account.id);
  }
  // The first round pushes every edit, the second any row that wins over one, the third only pulls.
  await syncInOrder(...phones, ...phones, ...phones);
}

async function assertConvergence(steps) {
  const simulation = await createSimulation();
  for (const step of steps) {
    await runStep(simulation, step);
  }
  await finishSimulation(simulation);

  const { client, phones, history } = simulation;
  const serverRecords = (await pullRecords(client)).filter(({ data }) => data !== null);
  serverRecords.sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const phone of phones) {
    expect(listLiveRecords(phone)).toEqual(serverRecords);
    expect(countUnsyncedRecords(phone.database)).toBe(0);
  }
  const labelsById = new Map(serverRecords.map((record) => [record.id, getLabel(record)]));
  for (const { id } of history) {
    expect(listExpectedLabels(history, id)).toContain(labelsById.get(id) ?? null);
  }
}

it(
  'leaves three phones and the server with the versions that the conflict rules select',
  { timeout: RUN_COUNT * 10_000 },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(stepsArbitrary, assertConvergence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
);
