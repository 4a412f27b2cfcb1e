import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

export function SearchField(props: FieldProps): ReactNode {
  return (
    <Field
      labelHidden
      leading={<Icon name="search" size={18} color="muted" />}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
