import type { EmergencyContact } from '@wellness/domain';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Switch } from '../../ui/switch';
import { spacing } from '../../ui/tokens';
import { AlertMessageBubbles } from './alert-message-bubble';
import { ContactIdentity } from './contact-identity';
import { useSaveContact } from './use-contacts';

export function ContactCard({ contact, onEdit }: { contact: EmergencyContact; onEdit: () => void }) {
  const { t } = useTranslation(['contacts', 'common']);
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: saveContact, isPending, error } = useSaveContact();
  const { name, autoNotify } = contact;

  function saveAutoNotify(isEnabled: boolean): void {
    saveContact({ ...contact, autoNotify: isEnabled }, { onSuccess: () => setIsConfirming(false) });
  }

  return (
    <Column>
      <Card style={styles.card}>
        <ContactIdentity
          contact={contact}
          action={
            <View style={styles.editButton}>
              <IconButton variant="plain" icon={PencilSimpleIcon} label={t('edit', { name })} onPress={onEdit} />
            </View>
          }
        />
        <Switch
          label={t('autoAlert.switch')}
          value={autoNotify}
          disabled={isPending}
          onChange={(isEnabled) => (isEnabled ? setIsConfirming(true) : saveAutoNotify(false))}
        />
      </Card>
      {error && !isConfirming && <Notice kind="error" message={getErrorMessage(error)} />}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('autoAlert.title', { name })}
        message={t('autoAlert.message')}
        confirmLabel={t('autoAlert.confirm')}
        cancelLabel={t('common:actions.notNow')}
        loading={isPending}
        error={error && getErrorMessage(error)}
        onConfirm={() => saveAutoNotify(true)}
      >
        <AlertMessageBubbles recipients={[contact]} />
        <Column gap="md">
          <IconLine icon={NotePencilIcon}>{t('autoAlert.writingTrigger')}</IconLine>
          <IconLine icon={ClipboardTextIcon}>{t('autoAlert.questionnaireTrigger')}</IconLine>
          <IconLine icon={UsersIcon}>{t('autoAlert.abuseException')}</IconLine>
          <IconLine icon={TimerIcon}>{t('autoAlert.delay')}</IconLine>
          <IconLine icon={EyeSlashIcon}>{t('autoAlert.limits')}</IconLine>
        </Column>
      </ConfirmSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  // Aligns the icon with the switch's right edge.
  editButton: { marginRight: -spacing.md },
});
