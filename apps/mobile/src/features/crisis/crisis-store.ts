import type { CrisisMatch } from '@wellness/domain';
import { create } from 'zustand';

interface CrisisState {
  /** Selects the hotlines that help lists first. It is never stored or put in a route. */
  latestMatch: CrisisMatch | null;
  isBannerVisible: boolean;
}

export const useCrisisStore = create<CrisisState>(() => ({ latestMatch: null, isBannerVisible: false }));

export function clearCrisisState(): void {
  useCrisisStore.setState(useCrisisStore.getInitialState());
}
