import type { CrisisMatch } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { HotlineCard } from '../hotlines/hotline-card';
import { useEmergencyOption, usePrimaryHotline } from '../hotlines/use-hotlines';
import { CallCard } from './call-card';
import type { CallSectionProps } from './call-section';

/** At high severity, 'substance' is an overdose and 'other' is any other medical emergency. */
export function isMedicalEmergency(match: CrisisMatch | null): boolean {
  return match?.severity === 'high' && (match.categories.includes('substance') || match.categories.includes('other'));
}

/** The emergency number is the main action, because a helpline is no substitute for an ambulance. */
export function MedicalEmergencySection({ isCompact, alerts, message }: CallSectionProps) {
  const { t } = useTranslation('hotlines');
  const emergencyOption = useEmergencyOption();
  const hasOpenHotline = !usePrimaryHotline().isEmergency;
  return (
    <>
      <CallCard {...emergencyOption} isCompact={isCompact} />
      {alerts}
      {isCompact && message}
      {hasOpenHotline && <HotlineCard color="surfaceRaised" title={t('heading')} link={null} />}
    </>
  );
}
