import { Linking } from 'react-native';

/** Leads to Spendby's page in the system's settings, where its permissions are. Null where an app cannot. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
