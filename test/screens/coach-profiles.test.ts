import { screen } from '@testing-library/react-native';
import { pauseCoachRequests, sendQuestion } from '@test/app/coach';
import {
  API_URL,
  backend,
  COACH_REPLY,
  createErrorResponse,
  mockServer,
} from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp, setAppState } from '@test/app/render-app';
import { buildProfile } from '@test/fixtures/builders';
import { http } from 'msw';

import { listLatestCoachMessages } from '@/db/coach-messages';
import { createProfile } from '@/db/profiles';

const QUESTION = 'What is a good breakfast?';

/** Opens the coach for "Mum", in a family with a child, "Ivan". */
async function renderFamilyCoach() {
  const phone = await createSignedInPhone();
  // Profiles are ordered by `createdAt`, and the first one is active.
  jest.advanceTimersByTime(1);
  createProfile(phone.database, buildProfile({ name: 'Ivan', birthYear: 2015 }));
  await renderApp(phone.services, '/coach');
  return phone;
}

async function switchProfile(name) {
  await pressControl('Today');
  await pressControl(name, 'radio');
  await pressControl('Coach');
}

describe('a half-typed question', () => {
  beforeEach(async () => {
    await renderFamilyCoach();
    await fillField('Your question', 'How much cof');
    await switchProfile('Ivan');
  });

  it('does not follow a profile switch', () => {
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('returns with its profile', async () => {
    await switchProfile('Mum');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('How much cof');
  });
});

describe('a request that is pending during a profile switch', () => {
  async function sendAndSwitchProfile() {
    await renderFamilyCoach();
    const resumeRequests = pauseCoachRequests();
    await sendQuestion(QUESTION);
    await switchProfile('Ivan');
    return resumeRequests;
  }

  it('does not show its question under the new profile', async () => {
    const resumeRequests = await sendAndSwitchProfile();

    expect(screen.queryByText(QUESTION)).toBeNull();
    await resumeRequests();
  });

  it('does not show its reply under the new profile', async () => {
    const resumeRequests = await sendAndSwitchProfile();

    await resumeRequests();

    expect(screen.queryByText(COACH_REPLY)).toBeNull();
  });

  it('stores its reply under the profile that asked', async () => {
    const resumeRequests = await sendAndSwitchProfile();

    await resumeRequests();
    await switchProfile('Mum');

    expect(screen.getByText(COACH_REPLY)).toBeOnTheScreen();
  });

  it('keeps its question for the profile that asked if it fails', async () => {
    mockServer.use(http.post(`${API_URL}/ai/coach`, () => createErrorResponse(502, 'llm_failed')));
    const resumeRequests = await sendAndSwitchProfile();

    await resumeRequests();
    await switchProfile('Mum');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });
});

it('drops the reply for a profile that another phone has deleted', async () => {
  const { database, profile } = await renderFamilyCoach();
  const resumeRequests = pauseCoachRequests();
  await sendQuestion(QUESTION);
  const updatedAt = '2027-01-07T11:01:00.000Z';
  backend.records.push({
    type: 'profile',
    id: profile.id,
    profileId: profile.id,
    updatedAt,
    data: null,
  });
  await setAppState('active');

  await resumeRequests();

  expect(screen.getByText('4 AI actions left today')).toBeOnTheScreen();
  expect(listLatestCoachMessages(database, profile.id, 10)).toEqual([]);
});

it('clears only the thread of the active profile', async () => {
  await renderFamilyCoach();
  await sendQuestion(QUESTION);
  await switchProfile('Ivan');
  await sendQuestion('What is a good snack?');

  await pressControl('Clear conversation');
  await pressControl('Clear');
  await switchProfile('Mum');

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

describe('a weight-loss question', () => {
  it('gets a referral with no request on a child’s profile', async () => {
    await renderFamilyCoach();
    await switchProfile('Ivan');

    await sendQuestion('How can I lose weight?');

    expect(screen.getByText(/weight-loss advice for anyone under 18/)).toBeOnTheScreen();
    expect(backend.coachRequests).toEqual([]);
  });

  it('goes to the server on an adult’s profile', async () => {
    await renderFamilyCoach();

    await sendQuestion('How can I lose weight?');

    expect(screen.getByText(COACH_REPLY)).toBeOnTheScreen();
  });
});
