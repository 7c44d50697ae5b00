import type { EmergencyContact } from '@wellness/domain';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { useLauncher } from '../hotlines/use-launcher';
import { useAlertMessage } from './use-alert-text';

interface ComposeAlertButtonProps extends Pick<ButtonProps, 'variant'> {
  contact: EmergencyContact;
}

/** Opens the phone's SMS composer with the alert message. It needs no server. */
export function ComposeAlertButton({ contact, variant }: ComposeAlertButtonProps) {
  const { t } = useTranslation('contacts');
  const text = useAlertMessage(contact.language);
  const { launchTarget, failedTarget } = useLauncher();
  return (
    <>
      <Button
        variant={variant}
        size="small"
        icon={ChatTextIcon}
        label={t('notify.compose', { name: contact.name })}
        onPress={() => launchTarget({ channel: 'text', address: contact.phoneNumber, text })}
      />
      <LaunchFailureCard target={failedTarget} />
    </>
  );
}
