import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl, renderApp } from '@test/app/render-app';
import { setAirplaneMode } from '@test/app/settings';
import { buildAccount, buildMeal } from '@test/fixtures/builders';

import { storeCachedDays } from '@/db/health-cache/cached-days';
import { createMeal } from '@/db/meals';
import { updateSyncState } from '@/db/sync-state';
import { openHealthCache } from '@/use-cases/account-storage';
import { createAppRuntime } from '@/use-cases/app-runtime';
import { bindHealthProfile } from '@/use-cases/health-binding';

function parseSharedFile({ fileExporter }) {
  return JSON.parse(fileExporter.listSharedFiles()[0].content);
}

/** Pauses the exporter after the chunk that holds the goal. Returns the function that resumes it. */
function pauseAfterGoal({ fileExporter }) {
  const { shareJsonFile } = fileExporter;
  let resume;
  fileExporter.shareJsonFile = async (fileName, chunks) => {
    const writtenChunks = [];
    for (const chunk of chunks) {
      writtenChunks.push(chunk);
      if (chunk.includes('"type":"goal"')) {
        await new Promise((resolve) => (resume = resolve));
      }
    }
    await shareJsonFile(fileName, writtenChunks);
  };
  return () => act(async () => resume());
}

it('shares the records in airplane mode from a cold start', async () => {
  const { services, database, profile } = await createSignedInPhone();
  createMeal(database, buildMeal(profile.id));
  setAirplaneMode(services, true);
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Export data');

  await pressControl('Share file');

  expect(parseSharedFile(services)).toMatchObject({
    formatVersion: 1,
    profiles: [{ name: 'Mum' }],
    records: [{ type: 'goal' }, { type: 'meal' }],
  });
});

it('includes the cached health days of the bound profile', async () => {
  const { services, profile } = await createSignedInPhone();
  const accountId = buildAccount().id;
  const day = { date: '2020-03-01', steps: 9000, activeKcal: 400, sleepMinutes: 480 };
  services.healthReader.setAccess('granted');
  bindHealthProfile(createAppRuntime(services), accountId, profile.id);
  storeCachedDays(await openHealthCache(services, accountId), profile.id, [day]);
  await renderApp(services, '/export');

  await pressControl('Share file');

  expect(parseSharedFile(services).healthDays).toContainEqual({ profileId: profile.id, ...day });
});

it('shares one file on a double tap', async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services, '/export');
  const button = screen.getByRole('button', { name: 'Share file' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();

  expect(services.fileExporter.listSharedFiles()).toMatchObject([
    { fileName: 'miska-2027-01-07.json' },
  ]);
});

it('shows the progress while the file is written', async () => {
  const { services, database, profile } = await createSignedInPhone();
  createMeal(database, buildMeal(profile.id, { status: 'pendingReview' }));
  pauseAfterGoal(services);
  await renderApp(services, '/export');

  await pressControl('Share file');

  expect(screen.getByRole('progressbar', { name: 'Preparing the file: 50%' })).toBeOnTheScreen();
});

it('opens no share sheet after the user has left the screen', async () => {
  const { services } = await createSignedInPhone();
  const resumeExport = pauseAfterGoal(services);
  await renderApp(services, '/export');
  await pressControl('Share file');

  await pressControl('Back');
  await resumeExport();

  expect(services.fileExporter.listSharedFiles()).toEqual([]);
});

it('explains a failed write', async () => {
  const { services } = await createSignedInPhone();
  services.fileExporter.setWritesFailing(true);
  await renderApp(services, '/export');

  await pressControl('Share file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The export didn’t finish/);
});

it('can be repeated after a failed write', async () => {
  const { services } = await createSignedInPhone();
  services.fileExporter.setWritesFailing(true);
  await renderApp(services, '/export');
  await pressControl('Share file');
  services.fileExporter.setWritesFailing(false);

  await pressControl('Share file');

  expect(services.fileExporter.listSharedFiles()).toHaveLength(1);
});

it('warns that records are missing until the first sync has completed', async () => {
  const { services, database } = await createSignedInPhone();
  updateSyncState(database, { lastSyncedAt: null });
  setAirplaneMode(services, true);

  await renderApp(services, '/export');

  expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t finished its first sync/);
});
