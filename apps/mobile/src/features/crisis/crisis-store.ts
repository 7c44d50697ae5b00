import { getCrisisWindowEnd, mergeCrisisMatches, type CrisisMatch, type CrisisReport } from '@wellness/domain';
import { create } from 'zustand';

interface CrisisState {
  /** The reports made since launch. They select the hotlines that help lists first, and are never put in a route. */
  reports: CrisisReport[];
  /** Null when no banner is shown. */
  bannerMatch: CrisisMatch | null;
}

export const useCrisisStore = create<CrisisState>(() => ({ reports: [], bannerMatch: null }));

export function clearCrisisState(): void {
  useCrisisStore.setState(useCrisisStore.getInitialState());
}

/** Merges the most severe reports whose crisis window is open. A low match never displaces a high one. */
export function findCurrentMatch(reports: CrisisReport[], now: Date): CrisisMatch | null {
  const openReports = reports.filter((report) => now < getCrisisWindowEnd(report));
  const highReports = openReports.filter(({ severity }) => severity === 'high');
  return mergeCrisisMatches(highReports) ?? mergeCrisisMatches(openReports);
}
