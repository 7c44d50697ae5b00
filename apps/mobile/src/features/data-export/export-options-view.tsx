import { addDaysToLocalDate, type LocalDate, type LocalDateRange } from '@wellness/domain';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { LockSimpleOpenIcon } from 'phosphor-react-native/src/icons/LockSimpleOpen';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/api-error';
import { useIsOnline } from '../../data/api/query-client';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useRecordKeys } from '../../data/records/use-records';
import { useAccount } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { RadioGroup } from '../../ui/choice';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { usePinConfirmation } from '../app-lock/use-pin-confirmation';
import { StepIllustration } from '../auth/step-illustration';
import { getYear } from '../journal/calendar/get-year';
import { JOURNAL_RECORD_TYPES } from '../journal/journal-records';
import { exportArtwork } from './export-artwork';

const RECENT_DAY_COUNT = 30;

export interface ExportOptions {
  format: 'archive' | 'journal';
  /** Of the journal. Default: every date. */
  range?: LocalDateRange;
}

/** Only periods that have an entry are offered. */
function usePeriods(dates: readonly LocalDate[]): { label: string; range?: LocalDateRange }[] {
  const { t } = useTranslation('data-export');
  const today = useToday();
  const recentRange = { from: addDaysToLocalDate(today, 1 - RECENT_DAY_COUNT), to: today };
  const hasRecentEntry = dates.some((date) => date >= recentRange.from && date <= today);
  const years = [...new Set(dates.map(getYear))].reverse();
  return [
    { label: t('periods.all') },
    ...(hasRecentEntry ? [{ label: t('periods.recent', { dayCount: RECENT_DAY_COUNT }), range: recentRange }] : []),
    ...years.map((year) => ({ label: year, range: { from: `${year}-01-01`, to: `${year}-12-31` } })),
  ];
}

interface ExportOptionsViewProps {
  options: ExportOptions;
  error: Error | null;
  onChange: (options: ExportOptions) => void;
  onExport: (pin: string | null) => void;
}

export function ExportOptionsView({ options, error, onChange, onExport }: ExportOptionsViewProps) {
  const { t } = useTranslation('data-export');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isYouth = useAccount().role === 'youth';
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const dates = (useRecordKeys(JOURNAL_RECORD_TYPES).data ?? []).map(({ localDate }) => localDate);
  const periods = usePeriods(dates);
  const archiveDescription = isYouth ? t('formats.archive.youth') : t('formats.archive.adult');
  const formatOptions = [
    { value: 'archive' as const, label: t('formats.archive.label'), description: archiveDescription },
    { value: 'journal' as const, label: t('formats.journal.label'), description: t('formats.journal.description') },
  ];
  const confirmExport = () => confirmWithPin({ message: t('pinMessage'), onConfirm: onExport });

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t(`formats.${options.format}.action`)} onPress={confirmExport} />}
    >
      <StepIllustration artwork={exportArtwork} />
      <PageHeading align="center" title={t('heading')} message={t('message')} />
      {error && <Notice kind="error" message={error instanceof ApiError ? getErrorMessage(error) : t('failed')} />}
      {!isOnline && (
        <Notice
          icon={WifiSlashIcon}
          title={t('offline.title')}
          message={t(isYouth ? 'offline.youth' : 'offline.adult')}
        />
      )}
      <Column gap="md">
        {dates.length > 0 ? (
          <RadioGroup
            label={t('formats.label')}
            options={formatOptions}
            value={options.format}
            onChange={(format) => onChange({ format })}
          />
        ) : (
          <Notice kind="success" icon={FileZipIcon} title={t('formats.archive.label')} message={archiveDescription} />
        )}
        {options.format === 'journal' && (
          <ChipGroup
            isScrollable
            label={t('periods.label')}
            options={periods.map(({ label }, index) => ({ value: index, label }))}
            value={periods.findIndex(
              ({ range }) => range?.from === options.range?.from && range?.to === options.range?.to,
            )}
            onChange={(index) => onChange({ ...options, range: periods[index]?.range })}
          />
        )}
      </Column>
      <Column>
        <IconLine icon={LockSimpleOpenIcon}>{t('facts.unlocked')}</IconLine>
        {isYouth && <IconLine icon={HeartbeatIcon}>{t('facts.health')}</IconLine>}
      </Column>
      {pinSheet}
    </Screen>
  );
}
