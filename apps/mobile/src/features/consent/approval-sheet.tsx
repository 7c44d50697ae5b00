import type { OpenConsentLink } from '@wellness/domain';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type HostInstance } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/choice';
import { IconLine } from '../../ui/icon-line';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { SetFocusedFieldContext } from '../../ui/sheet-scroll-view';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { findDisplayNameError } from '../account/display-name';

/** Scrolls the sheet to children when isInvalid becomes true. */
function ValidatedField({ isInvalid, children }: { isInvalid: boolean; children: ReactNode }) {
  const setFocusedField = use(SetFocusedFieldContext);
  const frameRef = useRef<HostInstance>(null);
  useEffect(() => {
    if (isInvalid) setFocusedField?.(frameRef.current);
  }, [isInvalid, setFocusedField]);
  return (
    <View ref={frameRef} collapsable={false}>
      {children}
    </View>
  );
}

interface ApprovalSheetProps {
  link: OpenConsentLink;
  isVisible: boolean;
  isSending: boolean;
  requestError: string | null;
  onClose: () => void;
  /** Called only after the parent has confirmed being an adult. */
  onApprove: (parentName: string) => void;
}

export function ApprovalSheet({ link, isSending, requestError, onApprove, ...sheetProps }: ApprovalSheetProps) {
  const { t } = useTranslation('consent-message');
  const [parentName, setParentName] = useState('');
  const [isAdultConfirmed, setIsAdultConfirmed] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = link.childName;
  const isNameInvalid = link.isNameRequired && findDisplayNameError(parentName) !== null;
  const nameError = isSubmitted && isNameInvalid ? t('errors.parent_name_invalid') : null;
  const confirmationError = isSubmitted && !isAdultConfirmed ? t('errors.adult_confirmation_required') : null;
  // The footer repeats nameError, because a small phone may have the field scrolled out of view.
  const footerError = confirmationError ?? nameError ?? requestError;

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (isAdultConfirmed && !isNameInvalid) onApprove(parentName);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('approval.confirmTitle')}
      footer={
        <>
          {footerError !== null && <Notice kind="error" message={footerError} />}
          <Button label={t('approval.confirm')} loading={isSending} onPress={handleSubmit} />
        </>
      }
    >
      <Card>
        <Text variant="bodyStrong">{t(`approval.storage.title.${link.region}`)}</Text>
        <IconLine icon={CloudIcon}>{t('approval.storage.server', { name })}</IconLine>
        <IconLine icon={DeviceMobileIcon}>{t('approval.storage.phone')}</IconLine>
      </Card>
      {link.isNameRequired && (
        <TextField
          label={t('approval.nameLabel', { name })}
          hint={t('approval.nameHint')}
          error={nameError}
          value={parentName}
          onChangeText={setParentName}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <ValidatedField isInvalid={confirmationError !== null}>
        <Checkbox label={t('approval.confirmation')} isChecked={isAdultConfirmed} onChange={setIsAdultConfirmed} />
      </ValidatedField>
    </Sheet>
  );
}
