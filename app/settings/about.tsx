import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '@/components/ui/AppMark';
import { Header } from '@/components/ui/Header';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export default function AboutScreen(): ReactNode {
  return (
    <Screen header={<Header title="About" />}>
      <View style={styles.identity}>
        <AppMark size={72} />
        <Text variant="sheetTitle">Spendby</Text>
        <Text color="muted" centered>
          Spend it before it’s gone. Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <SectionLabel>Your privacy</SectionLabel>
      <RowPanel>
        <Row
          icon="lock-closed-outline"
          title="Only you can read your cards"
          subtitle="Cards, balances and photos are encrypted on this device with AES-256, under a key that only your passphrase opens."
        />
        <Row
          icon="server-outline"
          title="What the server sees"
          subtitle="Your e-mail address, how many records you have and when they change. A photo that you scan is read there and not kept."
        />
        <Row
          icon="notifications-outline"
          title="Reminders stay here"
          subtitle="They are set on this device and never show a card number or PIN."
        />
        <Row
          icon="eye-off-outline"
          title="No tracking"
          subtitle="No advertising, no analytics and no location."
        />
        <Row
          icon="share-outline"
          title="Yours to take"
          subtitle="Export everything at any time, on any plan, even offline."
        />
      </RowPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
});
