import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Bytes } from '@/lib/vault/crypto';
import { JpegImage } from './JpegImage';

/** Too small for a bystander to read a PIN from. */
export function Thumbnail({ jpeg }: { jpeg: Bytes | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {jpeg ? (
        <JpegImage jpeg={jpeg} resizeMode="cover" style={styles.picture} />
      ) : (
        <Icon name="image-outline" color="muted" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 56,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  picture: { width: '100%', height: '100%' },
}));
