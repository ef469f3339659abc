import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/ui';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
