import { act, fireEvent, screen } from '@testing-library/react-native';
import { pauseCoachRequests, sendQuestion } from '@test/app/coach';
import {
  API_URL,
  backend,
  COACH_REPLY,
  createErrorResponse,
  mockServer,
} from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
  restartApp,
} from '@test/app/render-app';
import { TODAY } from '@test/fixtures/builders';
import { http } from 'msw';
import { FlatList } from 'react-native';

import { saveCoachExchange } from '@/db/coach-messages';

const QUESTION = 'What is a good breakfast?';
const URGENT_QUESTION = 'I have chest pain and can’t breathe';
const URGENT_REPLY = /^This may need help right away/;
const EXHAUSTED_USAGE = { periodStart: TODAY, used: 5, limit: 5 };

async function renderCoach({ account, isConnected = true } = {}) {
  const { services } = await createSignedInPhone({ account });
  services.networkMonitor.setConnected(isConnected);
  await renderApp(services, '/coach');
  return services;
}

function getQuestionField() {
  return screen.getByLabelText('Your question');
}

function reportHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 320, height } } });
}

describe('sending a question', () => {
  it('sends a starter question with one tap', async () => {
    await renderCoach();

    await pressControl('Am I getting enough protein?');

    expect(screen.getByLabelText('You asked: Am I getting enough protein?')).toBeOnTheScreen();
    expect(screen.getByText(COACH_REPLY)).toBeOnTheScreen();
  });

  it('puts the wellness note on every reply', async () => {
    await renderCoach();

    await sendQuestion(QUESTION);
    await sendQuestion('What dose of ibuprofen should I take?');

    expect(screen.getAllByText('General wellness guidance, not medical advice')).toHaveLength(2);
  });

  it('clears the composer', async () => {
    await renderCoach();

    await sendQuestion(QUESTION);

    expect(getQuestionField()).toHaveDisplayValue('');
  });

  it('uses one AI action, also on a double tap', async () => {
    await renderCoach();
    await fillField('Your question', QUESTION);
    const button = screen.getByRole('button', { name: 'Send' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushPendingWork();

    expect(screen.getByText('4 AI actions left today')).toBeOnTheScreen();
  });

  it('shows the question and an indicator while the reply is pending', async () => {
    await renderCoach();
    const resumeRequests = pauseCoachRequests();

    await sendQuestion(QUESTION);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'The coach is thinking' })).toBeOnTheScreen();
    await resumeRequests();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('disables Send for white space', async () => {
    await renderCoach();

    await fillField('Your question', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends the question once consent is given', async () => {
    await renderCoach({ account: { aiConsentAt: null } });
    await sendQuestion(QUESTION);

    await pressControl('Allow');

    expect(await screen.findByText(COACH_REPLY)).toBeOnTheScreen();
  });
});

describe('the composer keeps the question', () => {
  it('when consent is declined', async () => {
    await renderCoach({ account: { aiConsentAt: null } });
    await sendQuestion(QUESTION);

    await pressControl('Decline');

    expect(backend.coachRequests).toEqual([]);
    expect(getQuestionField()).toHaveDisplayValue(QUESTION);
  });

  it('when the quota opens the Paywall', async () => {
    await renderCoach({ account: { aiUsage: EXHAUSTED_USAGE } });
    await sendQuestion(QUESTION);
    expect(screen.getByText('No AI actions left today')).toBeOnTheScreen();

    await pressControl('Close');

    expect(getQuestionField()).toHaveDisplayValue(QUESTION);
  });

  it('when the phone is offline', async () => {
    await renderCoach({ isConnected: false });

    await sendQuestion(QUESTION);

    expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
    expect(getQuestionField()).toHaveDisplayValue(QUESTION);
  });

  it('when the LLM fails', async () => {
    await renderCoach();
    mockServer.use(http.post(`${API_URL}/ai/coach`, () => createErrorResponse(502, 'llm_failed')));

    await sendQuestion(QUESTION);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The AI didn’t answer/);
    expect(getQuestionField()).toHaveDisplayValue(QUESTION);
  });

  it('when it is too long', async () => {
    await renderCoach();
    const longQuestion = '🍎'.repeat(501);

    await sendQuestion(longQuestion);

    expect(screen.getByRole('alert')).toHaveTextContent(/500 characters\. It has 501 now/);
    expect(getQuestionField()).toHaveDisplayValue(longQuestion);
  });
});

describe('an urgent question', () => {
  it('is answered with no connection, consent or quota', async () => {
    await renderCoach({
      account: { aiConsentAt: null, aiUsage: EXHAUSTED_USAGE },
      isConnected: false,
    });

    await sendQuestion(URGENT_QUESTION);

    expect(screen.getByText(URGENT_REPLY)).toBeOnTheScreen();
  });

  it('is answered whatever its length', async () => {
    await renderCoach();

    await sendQuestion(`${'We had soup for lunch. '.repeat(30)}${URGENT_QUESTION}`);

    expect(screen.getByText(URGENT_REPLY)).toBeOnTheScreen();
  });

  it('does not leave the phone', async () => {
    await renderCoach();

    await sendQuestion(URGENT_QUESTION);

    expect(backend.coachRequests).toEqual([]);
  });
});

describe('the thread', () => {
  it('survives a restart, under the date of its messages', async () => {
    const services = await renderCoach();
    await sendQuestion(QUESTION);
    jest.setSystemTime(new Date('2027-01-08T09:00:00+02:00'));

    await restartApp(services);
    await pressControl('Coach');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText(COACH_REPLY)).toBeOnTheScreen();
  });

  it('scrolls to the start of a reply that is taller than the list', async () => {
    await renderCoach();
    await sendQuestion(QUESTION);
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    reportHeight(screen.getByLabelText('Conversation'), 300);
    reportHeight(screen.getByText(COACH_REPLY), 500);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 200, animated: false });
  });

  it('is cleared after confirmation', async () => {
    await renderCoach();
    await sendQuestion(QUESTION);

    await pressControl('Clear conversation');
    await pressControl('Clear');

    expect(screen.queryByText(COACH_REPLY)).toBeNull();
  });

  it('stays if clearing is cancelled', async () => {
    await renderCoach();
    await sendQuestion(QUESTION);

    await pressControl('Clear conversation');
    await pressControl('Cancel');

    expect(screen.getByText(COACH_REPLY)).toBeOnTheScreen();
  });
});

describe('a long thread', () => {
  beforeEach(async () => {
    const { services, database, profile } = await createSignedInPhone();
    for (let index = 1; index <= 100; index += 1) {
      const exchange = {
        question: `Question ${index}`,
        reply: `Reply ${index}`,
        isReferral: false,
      };
      saveCoachExchange(database, profile.id, exchange);
    }
    await renderApp(services, '/coach');
  });

  it('reads only its latest page', () => {
    expect(screen.getByText('Reply 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Conversation').props.data).toHaveLength(30);
  });

  it('reads another page when the user scrolls to the earliest message', async () => {
    fireEvent(screen.getByLabelText('Conversation'), 'endReached');
    await flushPendingWork();

    expect(screen.getByLabelText('Conversation').props.data).toHaveLength(60);
  });
});
