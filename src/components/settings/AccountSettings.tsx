import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useSheets } from '@/hooks/useSheets';
import type { Plan } from '@/lib/billing/plan';
import { restorePurchases, usePlanStore } from '@/stores/planStore';
import { toast, toastFailure } from '@/stores/toastStore';

const PLAN_STATES: Record<Plan, string> = {
  free: 'You are on the free plan',
  unlimited: 'Unlimited is active',
  lapsed: 'Unlimited has ended',
};

export function AccountSettings(): ReactNode {
  const sheets = useSheets<'sign-out' | 'delete'>();
  const plan = usePlanStore((state) => state.plan);
  const restore = useAction(() => restorePurchases().then(toast, toastFailure));
  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <RowPanel>
        <Row
          icon="receipt-outline"
          title="Restore purchases"
          subtitle={restore.busy ? 'Asking the store…' : PLAN_STATES[plan]}
          trailing={null}
          onPress={restore.run}
        />
        <Row
          icon="information-circle-outline"
          title="About Spendby"
          subtitle={`Version ${Constants.expoConfig?.version}`}
          onPress={() => router.navigate('/settings/about')}
        />
        <Row
          icon="log-out-outline"
          title="Sign out"
          subtitle="On this device only"
          onPress={() => sheets.show('sign-out')}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          subtitle="Every card, from the server and this device"
          onPress={() => sheets.show('delete')}
        />
      </RowPanel>
      <SignOutSheet {...sheets.propsOf('sign-out')} />
      <DeleteAccountSheet {...sheets.propsOf('delete')} />
    </>
  );
}
