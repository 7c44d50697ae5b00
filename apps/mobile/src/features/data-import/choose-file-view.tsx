import {
  IMPORT_MAX_ARCHIVE_BYTE_COUNT,
  IMPORT_MAX_ENTRY_COUNT,
  IMPORT_MAX_TEXT_BYTE_COUNT,
  ImportFileError,
} from '@wellness/domain';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StepIllustration } from '../auth/step-illustration';
import { importArtwork } from './import-artwork';
import { UndoImportButton } from './undo-import-button';

function RefusalNotice({ error }: { error: Error }) {
  const { t } = useTranslation('data-import');
  const { formatNumber } = useFormatters();
  const message =
    error instanceof ImportFileError
      ? t(`refusal.reasons.${error.reason}`, {
          date: error.cellText,
          maxEntryCount: formatNumber(IMPORT_MAX_ENTRY_COUNT),
          megabytes: IMPORT_MAX_TEXT_BYTE_COUNT / 1024 ** 2,
          gigabytes: IMPORT_MAX_ARCHIVE_BYTE_COUNT / 1024 ** 3,
        })
      : t('refusal.unreadable');
  return <Notice kind="error" title={t('refusal.title')} message={message} />;
}

interface ChooseFileViewProps {
  error: Error | null;
  isReading: boolean;
  onChoose: () => void;
}

export function ChooseFileView({ error, isReading, onChoose }: ChooseFileViewProps) {
  const { t } = useTranslation('data-import');
  const footer = (
    <>
      <Button label={t('choose.action')} icon={FileArrowDownIcon} loading={isReading} onPress={onChoose} />
      <UndoImportButton />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer} scrollResetKey={error?.message}>
      <StepIllustration artwork={importArtwork} />
      <PageHeading align="center" title={t('choose.title')} message={t('choose.message')} />
      {error && <RefusalNotice error={error} />}
      <List>
        <ListRow title={t('sources.daylio')} description={t('choose.daylio')} icon={SmileyIcon} tint="breathing" />
        <ListRow title={t('sources.dayOne')} description={t('choose.dayOne')} icon={BookOpenIcon} tint="relaxation" />
      </List>
      <Column>
        <IconLine icon={EyeIcon}>{t('choose.previewFact')}</IconLine>
        <IconLine icon={ShieldCheckIcon}>{t('choose.alertFact')}</IconLine>
      </Column>
    </Screen>
  );
}
