import { setStringAsync } from 'expo-clipboard';
import { UserError } from '@/lib/userError';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new UserError('That could not be copied.');
}
