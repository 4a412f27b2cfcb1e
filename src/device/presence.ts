import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, NetInfo polls a third party's server to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** iOS is "inactive" under its own dialogs, Face ID among them. That still counts as the foreground. */
export function watchForeground(onChange: (foreground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') onChange(state === 'active');
  });
  // When Android gives a running app a new window, it is back in front before anything listens.
  if (AppState.currentState === 'active') onChange(true);
  return () => subscription.remove();
}
