import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, View } from 'react-native';
import { requireStoreBilling } from '@/modules/store-billing';

// Jest's views have no layout.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 300 }) });

const SLOWLY = { timeout: 20_000 };

async function press(...names: string[]) {
  for (const name of names)
    await fireEventAsync.press(await screen.findByRole('button', { name }, SLOWLY));
}

test('the phone entry starts, adds an item and sets a passcode', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const Aridaka = register.mock.lastCall![1]();
  render(<Aridaka />);

  await press('New item');
  await fireEventAsync.changeText(screen.getByTestId('field-name'), 'Savings');
  await press('1', '2', '00', '00', 'Save');
  await waitFor(
    () => expect(screen.getByTestId('total-amount')).toHaveTextContent(/120,000/),
    SLOWLY,
  );
  expect(requireStoreBilling().getPurchases).toHaveBeenCalled();
  expect(screen.getByTestId('ad-banner')).toBeVisible();

  await fireEventAsync.press(screen.getByTestId('open-settings'));
  await fireEventAsync.press(screen.getByTestId('set-passcode'));
  await press(...'1234', 'Next', ...'1234');
  expect(await screen.findByText('Change or clear the passcode', {}, SLOWLY)).toBeVisible();
}, 240_000);
