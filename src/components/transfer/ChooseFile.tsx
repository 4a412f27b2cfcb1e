import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Action } from '@/hooks/useAction';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { FILE_KINDS } from './fileKinds';

const TILE_SIZE = 56;

export function ChooseFile({ choose }: { choose: Action<[]> }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Screen header={<Header title="Import" />}>
      <Tappable aria-label="Choose a file" aria-busy={choose.busy} onPress={choose.run} style={styles.picker}>
        {choose.busy ? (
          <ActivityIndicator color={colors.brand} aria-hidden style={styles.spinner} />
        ) : (
          <IconTile icon="document-attach-outline" size={TILE_SIZE} />
        )}
        <Text variant="title" color="brand" centered>
          Choose a file
        </Text>
        <Text variant="detail" color="muted" centered>
          You see every card before anything is saved.
        </Text>
      </Tappable>
      {choose.error && <Banner tone="danger" message={choose.error} />}
      <SectionLabel>What Spendby reads</SectionLabel>
      <RowPanel>
        {Object.values(FILE_KINDS).map((kind) => (
          <Row key={kind.title} tone="neutral" {...kind} />
        ))}
      </RowPanel>
      <Banner
        tone="neutral"
        icon="shield-checkmark"
        message="The file is read on this device and never uploaded. Its cards are encrypted like all your others."
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: {
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  spinner: { height: TILE_SIZE },
}));
