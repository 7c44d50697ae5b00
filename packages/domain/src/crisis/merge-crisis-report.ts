import { mergeCrisisMatches } from '../crisis-detection/merge-crisis-matches.ts';
import { shouldAlertAutomatically, shouldPauseAlerts, type CrisisReport } from './crisis-event.ts';

interface CrisisMerge {
  event: CrisisReport;
  alertAction: 'pause' | 'schedule' | 'none';
}

/**
 * Merges report into storedEvent, which has the same id. An upgrade acts as a new event: it takes the time of report
 * and can alert. A report that adds nothing has no alertAction, so a retry never alerts or pauses again.
 */
export function mergeCrisisReport(storedEvent: CrisisReport | undefined, report: CrisisReport): CrisisMerge {
  const { id, source, canAlert, createdAt } = storedEvent ?? report;
  const match = mergeCrisisMatches([storedEvent ?? null, report]) ?? report;
  const isUpgrade = match.severity !== storedEvent?.severity || match.isOwnRisk !== storedEvent.isOwnRisk;
  const event = {
    ...match,
    id,
    source,
    canAlert: canAlert && report.canAlert,
    createdAt: isUpgrade ? report.createdAt : createdAt,
  };

  const hasPausedBefore = storedEvent !== undefined && shouldPauseAlerts(storedEvent);
  if (shouldPauseAlerts(event) && (isUpgrade || !hasPausedBefore)) return { event, alertAction: 'pause' };
  return { event, alertAction: isUpgrade && shouldAlertAutomatically(event) ? 'schedule' : 'none' };
}
