import { fireEvent } from '@testing-library/react-native';
import * as overview from '@/lib/cards/overview';
import * as services from '@/stores/services';
import { launchApp, sampleCard, screen, setUpDevice } from './app';

jest.mock('@/stores/services', () => ({ __esModule: true, ...jest.requireActual('@/stores/services') }));
jest.mock('@/lib/cards/overview', () => ({
  __esModule: true,
  ...jest.requireActual('@/lib/cards/overview'),
}));

test('without settings, the app says which to set', async () => {
  const missing = jest.replaceProperty(services, 'serverSettings', null);
  launchApp();
  expect(await screen.findByText('EXPO_PUBLIC_SUPABASE_URL')).toBeOnTheScreen();
  expect(screen.getByText('EXPO_PUBLIC_SUPABASE_ANON_KEY')).toBeOnTheScreen();
  missing.restore();
});

test('a screen that throws shows none of the error, and can be tried again', async () => {
  await setUpDevice([sampleCard()]);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(overview, 'overviewOf').mockImplementation(() => {
    throw new Error('6035718800421937');
  });
  launchApp();
  await screen.findByText('Something went wrong');
  expect(screen.queryByText(/6035/)).toBeNull();

  broken.mockRestore();
  // The retry settles only after React's next commit, so awaiting it inside act would never end.
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByLabelText('Total value: $50.00')).toBeOnTheScreen();
});
