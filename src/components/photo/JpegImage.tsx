import { useMemo, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { toBase64, type Bytes } from '@/lib/vault/crypto';

type Props = Pick<ImageProps, 'style' | 'resizeMode' | 'onLoad'> & {
  jpeg: Bytes;
  /** Without one the picture is decoration. */
  label?: string;
};

/** Draws from memory, so that no plain copy of the photo is ever a file. */
export function JpegImage({ jpeg, label, resizeMode = 'contain', ...rest }: Props): ReactNode {
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${toBase64(jpeg)}` }), [jpeg]);
  return (
    <Image
      {...{ source, resizeMode, ...rest }}
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
