import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useApplication } from '../../application/react/application-context';
import { createBackup } from '../../application/transfer/create-backup';
import { MIN_PASSWORD_LENGTH, passwordFormSchema } from '../../domain/backup/password';
import { getFieldErrors } from '../../domain/validation/field-errors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { StackScreen } from '../navigation/stack-screen';
import { useTransferAction } from '../transfer/use-transfer-action';
import { PasswordField } from './password-field';

// The share sheet does not say whether the file was saved.
const SHARED_MESSAGE = 'Backup created. If you did not save or send the file, create it again.';

export function BackupScreen(): ReactElement {
  const application = useApplication();
  const confirmationInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isShared, setIsShared] = useState(false);
  const { runAction, isBusy, errorMessage } = useTransferAction(
    'backup',
    'The backup could not be created.',
  );
  const errors = getFieldErrors(passwordFormSchema, { password, confirmation });

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    setIsShared(false);
    if (Object.keys(errors).length > 0) return;
    Keyboard.dismiss();
    await runAction(async () => {
      await createBackup(application, password);
      setIsShared(true);
    });
  }

  const footer = (
    <>
      {isShared && <Banner icon="check" message={SHARED_MESSAGE} />}
      <Button label="Create backup" icon="lock" isBusy={isBusy} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen title="Back up" errorMessage={errorMessage} footer={footer}>
      <Text variant="secondary">
        One encrypted file holds your sessions, badges, presets, mixes and settings. Keep the
        password safe: nobody can open the file without it.
      </Text>
      <PasswordField
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        value={password}
        onChangeText={setPassword}
        error={isSubmitted ? errors.password : undefined}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationInput.current?.focus()}
      />
      <PasswordField
        ref={confirmationInput}
        label="Confirm password"
        value={confirmation}
        onChangeText={setConfirmation}
        error={isSubmitted ? errors.confirmation : undefined}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </StackScreen>
  );
}
