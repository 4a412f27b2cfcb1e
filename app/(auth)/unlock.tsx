import type { ReactNode } from 'react';
import { SwitchAccount } from '@/components/account/SignOutSheet';
import { UnlockForm } from '@/components/account/UnlockForm';

export default function UnlockScreen(): ReactNode {
  return (
    <UnlockForm title="Unlock your wallet" autoFocus>
      <SwitchAccount />
    </UnlockForm>
  );
}
