import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';

const WATER_BUTTON = '+250 ml of water';

beforeEach(async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services);
});

/** The window is 1334 points high. */
async function pressWaterButtonAt(pageY) {
  const button = screen.getByRole('button', { name: WATER_BUTTON });
  fireEvent(button, 'startShouldSetResponderCapture', { nativeEvent: { pageY } });
  await pressControl(WATER_BUTTON);
}

it('opens at the bottom after a tap far above it', async () => {
  await pressWaterButtonAt(400);

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 });
});

it('opens at the top if it would cover the tapped button', async () => {
  await pressWaterButtonAt(1170);

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
});

it('hides when another screen opens', async () => {
  await pressControl(WATER_BUTTON);

  await pressControl('Log meal');

  expect(screen.queryByText('Added 250 ml of water')).not.toBeOnTheScreen();
});

it('hides when another tab opens', async () => {
  await pressControl(WATER_BUTTON);

  await pressControl('History');

  expect(screen.queryByText('Added 250 ml of water')).not.toBeOnTheScreen();
});
