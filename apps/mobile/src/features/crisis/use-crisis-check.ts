import {
  detectCrisis,
  getLocalDate,
  getNearExamDateRange,
  isExamSeason,
  type CrisisMatch,
  type CrisisReport,
  type CrisisSource,
  type LocalDate,
} from '@wellness/domain';
import type { RecordStore } from '../../data/records/record-store';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import type { AccountServices } from '../../data/session/session-state';
import { openHelp } from '../../ui/help-button';
import { enqueueCrisisReport } from './crisis-outbox';
import { useCrisisStore } from './crisis-store';

interface ReportOptions {
  source: CrisisSource;
  /** A UUID. Results for one text share it. Default: a new id. */
  eventId?: string;
  /** Pass false for a recovered draft. */
  canAlert?: boolean;
  /** Pass false when the caller's screen already shows help. A high match always opens the crisis screen. */
  canShowBanner?: boolean;
}

function listNearExamDates(recordStore: RecordStore, today: LocalDate): LocalDate[] {
  try {
    return recordStore
      .listRecords('exam_date', { range: getNearExamDateRange(today) })
      .map((record) => record.data.date);
  } catch {
    // An unreadable exam date must not prevent the check.
    return [];
  }
}

function submitReport({ accountValues, syncEngine, apiClient }: AccountServices, report: CrisisReport): void {
  try {
    enqueueCrisisReport(accountValues, report);
    void syncEngine.syncNow();
  } catch {
    // With a full disk there is one direct attempt. Help opens either way, and offers the SMS composer.
    const body = { reports: [report], sentAt: report.createdAt };
    apiClient.request('POST /v1/crisis-events', { body }).catch(() => undefined);
  }
}

function showHelp(report: CrisisReport, canShowBanner: boolean): void {
  const bannerMatch = canShowBanner && report.severity === 'low' ? report : null;
  useCrisisStore.setState(({ reports }) => ({ reports: [...reports, report], bannerMatch }));
  if (report.severity === 'high') openHelp();
}

/** Both functions queue the event and open the crisis screen or the banner, so call them after your own navigation. */
export function useCrisisCheck() {
  const { clock, random } = useServices();
  const accountServices = useAccountServices();
  const { countryCode } = useAccount();

  function reportMatch(options: ReportOptions & { match: CrisisMatch }): void {
    const { match, source, eventId = random.generateId(), canAlert = true, canShowBanner = true } = options;
    // The fields are named because the server refuses a report that has any others.
    const { primaryCategory, categories, severity, isOwnRisk } = match;
    const createdAt = clock.getCurrentTime().toISOString();
    const report = { id: eventId, source, primaryCategory, categories, severity, isOwnRisk, canAlert, createdAt };
    submitReport(accountServices, report);
    showHelp(report, canShowBanner);
  }

  function checkText({ text, ...options }: ReportOptions & { text: string }): CrisisMatch | null {
    const today = getLocalDate(clock.getCurrentTime(), clock.getTimeZone());
    const examDates = listNearExamDates(accountServices.recordStore, today);
    const match = detectCrisis(text, { isExamSeason: isExamSeason({ countryCode, today, examDates }) });
    if (match !== null) reportMatch({ match, ...options });
    return match;
  }

  return { checkText, reportMatch };
}
