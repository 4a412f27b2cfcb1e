import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createQueue } from '@/lib/tasks';
import { brighten } from './brightness';

const AWAKE_TAG = 'till';

// One change at a time, or a second screen would take the raised level for the one to restore.
const inTurn = createQueue();
let holders = 0;
let active = true;
let restore: (() => Promise<void>) | null = null;

function settle(): void {
  inTurn(async () => {
    const wanted = holders > 0 && active;
    if (wanted && !restore) {
      restore = await brighten();
      await activateKeepAwakeAsync(AWAKE_TAG);
    } else if (!wanted && restore) {
      await restore();
      restore = null;
      await deactivateKeepAwake(AWAKE_TAG);
    }
    // The barcode is still of use on a phone that refuses either.
  }).catch(() => undefined);
}

/** Keeps the screen bright and awake while the app is in front, until the returned function is called. */
export function holdScreenForTill(): () => void {
  // iOS ignores a brightness change from the background, so the level goes back as soon as the app is "inactive".
  const subscription = AppState.addEventListener('change', (state) => {
    active = state === 'active';
    settle();
  });
  active = AppState.currentState !== 'background';
  holders++;
  settle();
  return () => {
    subscription.remove();
    holders--;
    settle();
  };
}
