import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { fromLibrary } from '@/device/photoSources';
import type { Scan, ScanFailure } from '@/hooks/useScan';
import { themedStyles, useColors } from '@/hooks/useTheme';

/** The panel at the foot of the viewfinder. */
function Dock({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.dock}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

function Status({ sign, title, message }: { sign: ReactNode; title: string; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" accessible style={styles.status}>
      {sign}
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function ReadingDock({ onCancel }: { onCancel: () => void }): ReactNode {
  const spinner = <ActivityIndicator color={useColors().brand} aria-hidden style={useStyles().spinner} />;
  return (
    <Dock>
      <Status
        sign={spinner}
        title="Reading your card…"
        message="This takes a few seconds. The server does not keep the photo."
      />
      <Button variant="outline" compact label="Cancel" onPress={onCancel} />
    </Dock>
  );
}

type FailureProps = ScanFailure & { scan: Scan; canRetake: boolean };

export function FailureDock({ scan, canRetake, resendable, ...words }: FailureProps): ReactNode {
  const anotherPhoto = canRetake
    ? { label: 'Take another photo', onPress: scan.reset }
    : { label: 'Choose another photo', onPress: () => scan.start(fromLibrary) };
  return (
    <Dock>
      <Status sign={<IconTile icon="alert-circle-outline" tone="danger" />} {...words} />
      <Button icon="create-outline" label="Add by hand" onPress={scan.addByHand} />
      <Button
        variant="outline"
        compact
        {...(resendable ? { label: 'Try again', onPress: scan.resend } : anotherPhoto)}
      />
    </Dock>
  );
}

export function LibraryDock({ scan, onUseCamera }: { scan: Scan; onUseCamera: () => void }): ReactNode {
  function switchToCamera(): void {
    scan.reset();
    onUseCamera();
  }
  return (
    <Dock>
      <Button
        icon="image-outline"
        label="Choose a photo"
        busy={scan.step === 'taking'}
        onPress={() => scan.start(fromLibrary)}
      />
      <Button variant="outline" compact label="Use the camera" onPress={switchToCamera} />
      <Button variant="link" label="Add by hand" onPress={scan.addByHand} />
    </Dock>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    flexGrow: 0,
    maxHeight: '60%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.base, padding: space.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.base },
  words: { flex: 1 },
  spinner: { width: 40, height: 40, borderRadius: radius.round, backgroundColor: colors.brandWash },
}));
