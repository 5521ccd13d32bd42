import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../../../ui/inputs/text-field';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}
