import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, flushPendingWork, pressControl, renderApp } from '@test/app/render-app';

async function renderToday(phoneOptions) {
  const { services } = await createSignedInPhone(phoneOptions);
  await renderApp(services);
  return services;
}

async function addCustomAmount(text) {
  await pressControl('Add another amount of water');
  await fillField('Amount', text);
  await pressControl('Add');
}

it('removes the entry on Undo', async () => {
  await renderToday();
  await pressControl('+250 ml of water');

  await pressControl('Undo');

  expect(screen.getByText('0 / 2,000 ml')).toBeOnTheScreen();
});

it('logs to the selected day', async () => {
  await renderToday();
  await pressControl(/^Wednesday/, 'radio');

  await pressControl('+250 ml of water');

  expect(backend.records.at(-1).data).toMatchObject({ localDate: '2027-01-06', ml: 250 });
});

it('reaches a goal of 64 fl oz with eight servings', async () => {
  await renderToday({ preferences: { units: 'us' }, goal: { waterMl: 1893 } });

  for (let tapCount = 0; tapCount < 8; tapCount += 1) {
    await pressControl('+8 fl oz of water');
  }

  expect(screen.getByText('64 / 64 fl oz')).toBeOnTheScreen();
});

it('reads a custom amount with digit grouping', async () => {
  await renderToday();

  await addCustomAmount('1 500');

  expect(screen.getByText('1,500 / 2,000 ml')).toBeOnTheScreen();
});

it('adds a custom amount once on a double tap', async () => {
  await renderToday();
  await pressControl('Add another amount of water');
  await fillField('Amount', '300');
  const button = screen.getByRole('button', { name: 'Add' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();

  expect(screen.getByText('300 / 2,000 ml')).toBeOnTheScreen();
});

it('names an ambiguous custom amount', async () => {
  await renderToday();

  await addCustomAmount('1,500');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Thousands or decimals/);
});

it('reports a failed write and leaves the total unchanged', async () => {
  const services = await renderToday();
  services.databaseStorage.setWritesFailing(true);

  await pressControl('+250 ml of water');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('0 / 2,000 ml')).toBeOnTheScreen();
});
