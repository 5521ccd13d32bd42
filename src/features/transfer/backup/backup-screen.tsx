import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useApplication } from '../../../application/react/hooks';
import { createBackup } from '../../../application/transfer/backup/backup';
import {
  MIN_PASSWORD_LENGTH,
  passwordFormSchema,
} from '../../../domain/transfer/backup/backup-file';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import { getFieldErrors } from '../../../domain/validation/field-errors';
import { i18n } from '../../../i18n/i18n';
import { describeFieldError } from '../../../text/validation/field-errors';
import { PasswordField } from '../../../ui/inputs/text-field';
import { Banner } from '../../../ui/layout/banner';
import { useAnnouncement } from '../../../ui/layout/use-announcement';
import { Text } from '../../../ui/theme/text';
import { StackScreen } from '../../navigation/stack-screen';
import { DeliveryButtons } from '../delivery-buttons';
import { useTransferAction } from '../use-transfer-action';

const RESULT_BANNERS: Record<DeliveryResult, () => ComponentProps<typeof Banner>> = {
  saved: () => ({ icon: 'check', message: i18n.t('Backup saved.') }),
  shared: () => ({
    icon: 'check',
    message: i18n.t('Backup created. If you did not send the file, share it again.'),
  }),
  cancelled: () => ({ message: i18n.t('The backup was not saved.') }),
};

export function BackupScreen(): ReactElement {
  const application = useApplication();
  const confirmationInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [result, setResult] = useState<DeliveryResult>();
  const { runAction, isBusy, showProgress, progressFraction, errorMessage } = useTransferAction(
    'backup',
    i18n.t('The backup could not be created.'),
  );
  const errors = getFieldErrors(passwordFormSchema, { password, confirmation });
  useAnnouncement(result && RESULT_BANNERS[result]().message);

  async function submitForm(destination: FileDestination): Promise<void> {
    setIsSubmitted(true);
    setResult(undefined);
    if (Object.keys(errors).length > 0) return;
    Keyboard.dismiss();
    await runAction(async () =>
      setResult(await createBackup(application, password, destination, showProgress)),
    );
  }

  const footer = (
    <>
      {result && <Banner {...RESULT_BANNERS[result]()} />}
      <DeliveryButtons isBusy={isBusy} progressFraction={progressFraction} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen
      title={i18n.t('Back up', {}, { comment: 'A verb: make a backup' })}
      errorMessage={errorMessage}
      footer={footer}
    >
      <Text variant="secondary">
        {i18n.t(
          'One encrypted file holds your sessions, badges, presets, mixes and settings. Keep the password safe: nobody can open the file without it.',
        )}
      </Text>
      <PasswordField
        label={i18n.t('Password')}
        hint={i18n.t('At least {count, number} characters', { count: MIN_PASSWORD_LENGTH })}
        value={password}
        onChangeText={setPassword}
        error={isSubmitted ? describeFieldError(errors.password) : undefined}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationInput.current?.focus()}
      />
      <PasswordField
        ref={confirmationInput}
        label={i18n.t('Confirm password')}
        value={confirmation}
        onChangeText={setConfirmation}
        error={isSubmitted ? describeFieldError(errors.confirmation) : undefined}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => setIsSubmitted(true)}
      />
    </StackScreen>
  );
}
