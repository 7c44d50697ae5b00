import type { SafetyPlanSection } from '@wellness/domain';
import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { PersonalHelpGate } from '../crisis/personal-help-gate';
import { useCanEditSafetyPlan } from '../crisis/use-personal-help';
import { EmergencyCard } from '../hotlines/emergency-card';
import { HotlineCard } from '../hotlines/hotline-card';
import { useHotlines } from '../hotlines/use-hotlines';
import { RecordSyncLabel } from '../sync/record-sync-label';
import { PlanReadError } from './plan-read-error';
import { PlanRevisions } from './plan-revisions';
import { PlanView } from './plan-view';
import { SUNRISE_PATH_ARTWORK } from './section-appearance';
import { useSafetyPlan } from './use-safety-plan';

function openEditor(section?: SafetyPlanSection): void {
  router.push({ pathname: '/help/edit-safety-plan', params: { section } });
}

function SafetyPlanContent() {
  const { t } = useTranslation('safety-plan');
  const { plan, isEmpty, isError, retry } = useSafetyPlan();
  const { emergencyNumber } = useHotlines();
  const canEdit = useCanEditSafetyPlan();
  const isWindowShort = useIsWindowShort();

  if (isError) return <PlanReadError onRetry={retry} />;
  if (isEmpty) {
    return (
      <Screen
        backgroundColor="crisisBackground"
        footer={canEdit && <Button label={t('empty.action')} onPress={() => openEditor()} />}
      >
        <StateView
          isCompact={isWindowShort}
          kind="empty"
          artwork={SUNRISE_PATH_ARTWORK}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <HotlineCard color="surfaceRaised" title={t('hotlineTitle')} link={null} />
        </StateView>
        {canEdit && <PlanRevisions />}
      </Screen>
    );
  }

  return (
    <Screen backgroundColor="crisisBackground">
      <PageHeading title={t('title')} message={t('intro')} />
      <Column gap="md">
        <PlanView plan={plan} onEdit={canEdit ? openEditor : undefined} />
        <EmergencyCard emergencyNumber={emergencyNumber} />
      </Column>
      {canEdit && <PlanRevisions />}
      <Column>
        <IconLine icon={LockSimpleIcon}>{t('privacy')}</IconLine>
        <Column align="flex-end">
          <RecordSyncLabel recordId="safety_plan" />
        </Column>
      </Column>
    </Screen>
  );
}

export function SafetyPlanScreen() {
  return (
    <PersonalHelpGate>
      <SafetyPlanContent />
    </PersonalHelpGate>
  );
}
