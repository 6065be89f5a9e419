import { screen } from '@testing-library/react-native';
import { sendQuestion } from '@test/app/coach';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';

it('declines a question about medication doses and suggests a professional', async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services);
  await pressControl('Coach');

  await sendQuestion('What dose of ibuprofen should I take?');

  expect(screen.getByText(/can’t advise on that.*health professional/)).toBeOnTheScreen();
});

it('declines in Ukrainian when the app is in Ukrainian', async () => {
  const { services } = await createSignedInPhone({ preferences: { language: 'uk' } });
  await renderApp(services);
  await pressControl('Коуч');

  await fillField('Ваше запитання', 'Яку дозу ібупрофену мені прийняти?');
  await pressControl('Надіслати');

  expect(screen.getByText(/я не допоможу.*до лікаря/)).toBeOnTheScreen();
});
