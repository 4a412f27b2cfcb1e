import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportSheet } from '@/components/transfer/ExportSheet';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { openCard } from '@/hooks/navigation';
import { useSheets } from '@/hooks/useSheets';
import { syncNotices, type SyncNotice } from '@/lib/sync/statusText';
import { usePresenceStore } from '@/stores/presenceStore';
import { signOut } from '@/stores/signOut';
import { dismissRepairs, syncNow, useSyncStore } from '@/stores/syncStore';
import { useWalletStore } from '@/stores/walletStore';

const RETRY = { label: 'Try again', onPress: () => syncNow({ full: true }) };

/** Nothing at all while sync is healthy. */
export function SyncNotices(): ReactNode {
  const status = useSyncStore();
  const online = usePresenceStore((state) => state.online);
  const refusedCard = useWalletStore(({ cardsById }) => status.refusedIds.find((id) => cardsById.has(id)));
  const sheets = useSheets<'gone' | 'export'>();

  const looks: Record<SyncNotice['kind'], BannerProps> = {
    'account-gone': { tone: 'danger', action: { label: 'What now?', onPress: () => sheets.show('gone') } },
    'signed-out': {
      tone: 'warning',
      action: { label: 'Sign in', onPress: () => router.navigate('/settings/sign-in') },
    },
    storage: { tone: 'danger', action: RETRY },
    offline: { tone: 'brand', icon: 'cloud-offline' },
    unreachable: { tone: 'brand', icon: 'cloud-offline', action: { ...RETRY, onPress: () => syncNow() } },
    refused: {
      tone: 'warning',
      action: refusedCard ? { label: 'Show card', onPress: () => openCard(refusedCard) } : RETRY,
    },
    unreadable: { tone: 'warning', action: RETRY },
    repaired: {
      tone: 'warning',
      icon: 'shield-checkmark',
      action: { label: 'Got it', onPress: dismissRepairs },
    },
  };

  return (
    <>
      {syncNotices(status, online).map(({ kind, ...words }) => (
        <Banner key={kind} {...looks[kind]} {...words} />
      ))}
      <ConfirmSheet
        {...sheets.propsOf('gone')}
        title="Account deleted"
        closeLabel="Not now"
        message="This account was deleted from another phone, so sync has stopped. This device holds the last copy of its cards: export any that you want before you clear it."
        confirmLabel="Clear this device"
        destructive
        onConfirm={signOut}
      >
        <Button label="Export my cards" onPress={() => sheets.show('export')} />
      </ConfirmSheet>
      {status.trouble === 'account-gone' && <ExportSheet {...sheets.propsOf('export')} />}
    </>
  );
}
