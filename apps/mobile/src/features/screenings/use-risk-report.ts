import { hasRiskItems, type CrisisSeverity, type ScreeningTool } from '@wellness/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../data/services-context';
import { getAudience } from '../../data/session/audience';
import { useCrisisCheck } from '../crisis/use-crisis-check';

interface SelectedAnswer {
  severity: CrisisSeverity | null;
  /** True when the answer comes from a stored draft. It may be days old, so it alerts only if the user confirms it. */
  isRestored: boolean;
}

/**
 * Reports the severity of the selected answer when the user leaves its question or abandons the questionnaire.
 * Selecting alone reports nothing, so a mistaken tap can be corrected before it alerts a contact.
 */
export function useRiskReport(tool: ScreeningTool, { severity: selectedSeverity, isRestored }: SelectedAnswer) {
  const { random, sessionManager } = useServices();
  const { reportMatch } = useCrisisCheck();
  const [eventId] = useState(() => random.generateId());
  const reportedSeverityRef = useRef<CrisisSeverity | null>(null);
  const isCompletedRef = useRef(false);

  function reportSeverity(severity: CrisisSeverity | null, options: { canShowBanner: boolean; canAlert: boolean }) {
    if (!hasRiskItems(tool) || severity === null || reportedSeverityRef.current === 'high') return;
    reportedSeverityRef.current = severity;
    reportMatch({
      ...options,
      eventId,
      source: tool,
      match: { primaryCategory: 'suicidal_ideation', categories: ['suicidal_ideation'], severity, isOwnRisk: true },
    });
  }

  function reportRisk() {
    if (selectedSeverity === reportedSeverityRef.current) return;
    // The banner would cover the next question or the result, and both show a helpline themselves.
    reportSeverity(selectedSeverity, { canShowBanner: false, canAlert: true });
  }

  function markCompleted() {
    isCompletedRef.current = true;
  }

  const handleUnmount = useEffectEvent(() => {
    const isAccountOpen = getAudience(sessionManager.store.getState()) === 'youth';
    if (isCompletedRef.current || !isAccountOpen) return;
    reportSeverity(selectedSeverity ?? reportedSeverityRef.current, { canShowBanner: true, canAlert: !isRestored });
  });
  useEffect(() => () => handleUnmount(), []);

  return { reportRisk, markCompleted };
}
