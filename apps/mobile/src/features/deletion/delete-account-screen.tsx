import { DELETED_ACCOUNT_RETENTION_DAY_COUNT, DELETION_MODES, type DeletionMode } from '@wellness/domain';
import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { FieldError } from '../../ui/field-frame';
import { PageHeading } from '../../ui/headings';
import { Screen } from '../../ui/screen';
import { DeletionEffects } from './deletion-effects';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('deletion');
  const getErrorMessage = useErrorMessage();
  const { role } = useAccount();
  const [mode, setMode] = useState<DeletionMode>('delete');
  const { requestDeletion, confirmationSheet, isPending, error } = useAccountDeletion(mode);
  const modeOptions = DELETION_MODES.map((value) => ({
    value,
    label: t(`${value}.label`),
    description: t(`${value}.description`, { dayCount: DELETED_ACCOUNT_RETENTION_DAY_COUNT }),
  }));

  return (
    <Screen
      footer={
        <>
          {error && <FieldError align="center" message={getErrorMessage(error)} />}
          <Button
            variant="destructive"
            label={t(`${mode}.action`)}
            icon={TrashIcon}
            loading={isPending}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <PageHeading title={t('title')} message={t(role === 'youth' ? 'youthMessage' : 'adultMessage')} />
      <RadioGroup label={t('modeLabel')} options={modeOptions} value={mode} onChange={setMode} />
      <Button
        variant="secondary"
        size="small"
        label={t('export')}
        icon={ExportIcon}
        onPress={() => router.push('/export')}
      />
      <DeletionEffects />
      {confirmationSheet}
    </Screen>
  );
}
