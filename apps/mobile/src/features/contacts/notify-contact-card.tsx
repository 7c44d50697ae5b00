import type { ContactAlert, EmergencyContact } from '@wellness/domain';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { LaunchFailureCard } from '../hotlines/launch-failure-card';
import { useLauncher } from '../hotlines/use-launcher';
import { AlertStatus } from './alert-status';
import { ComposeAlertButton } from './compose-alert-button';
import { ContactIdentity } from './contact-identity';
import { useSendManualAlert } from './use-alerts';

interface NotifyContactCardProps {
  contact: EmergencyContact;
  currentAlert: ContactAlert | undefined;
  serverTime: Date;
  canUseServer: boolean;
}

export function NotifyContactCard({ contact, currentAlert, serverTime, canUseServer }: NotifyContactCardProps) {
  const { t } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const { random } = useServices();
  const { dialNumber, failedTarget } = useLauncher();
  const request = useSendManualAlert();
  const canSend = canUseServer && currentAlert?.status !== 'scheduled';
  const isAlertSent = currentAlert?.status === 'sent' || currentAlert?.status === 'delivered';

  function sendAlert(): void {
    // A retry repeats the id, so a lost response cannot cause a second message.
    request.mutate(request.isError ? request.variables : { id: random.generateId(), contactId: contact.id });
  }

  return (
    <Card color="surfaceRaised">
      <ContactIdentity
        contact={contact}
        action={
          <IconButton
            icon={PhoneIcon}
            iconWeight="fill"
            label={t('notify.call', { name: contact.name })}
            onPress={() => dialNumber(contact.phoneNumber)}
          />
        }
      />
      <LaunchFailureCard target={failedTarget} />
      {currentAlert && (
        <AlertStatus isBelowIdentity isAnnounced={request.isSuccess} alert={currentAlert} serverTime={serverTime} />
      )}
      {request.isError && <Notice kind="error" message={getErrorMessage(request.error)} />}
      {canSend && (
        <Button
          variant={currentAlert ? 'secondary' : 'primary'}
          size="small"
          icon={PaperPlaneTiltIcon}
          label={t(isAlertSent ? 'notify.sendAgain' : 'notify.send', { name: contact.name })}
          loading={request.isPending}
          onPress={sendAlert}
        />
      )}
      <ComposeAlertButton contact={contact} variant={canUseServer ? 'secondary' : 'primary'} />
    </Card>
  );
}
