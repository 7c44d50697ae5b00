import { SAFETY_PLAN_SECTIONS, type SafetyPlanSection } from '@wellness/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { ProgressScreen, useIsWindowShort } from '../../ui/progress-screen';
import { PersonalHelpGate } from '../crisis/personal-help-gate';
import { useCanEditSafetyPlan } from '../crisis/use-personal-help';
import { EditableItems } from './editable-items';
import { ItemFields } from './item-fields';
import { ItemSuggestions } from './item-suggestions';
import { PlanReadError } from './plan-read-error';
import { SectionBanner } from './section-banner';
import { useItemForm } from './use-item-form';
import { useSafetyPlan } from './use-safety-plan';

interface SectionEditorProps {
  section: SafetyPlanSection;
  step: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}

function SectionEditor({ section, step, stepCount, onBack, onNext }: SectionEditorProps) {
  const { t } = useTranslation(['safety-plan', 'common']);
  const form = useItemForm(section);
  const isWindowShort = useIsWindowShort();
  const isLast = step === stepCount;
  const question = t(`sections.${section}.question`);

  function handleNext(): void {
    if (form.submitDraft()) onNext();
  }

  return (
    <ProgressScreen
      isCompact
      progress={stepCount > 1 ? { step, stepCount } : undefined}
      title={t('title')}
      hasPageHeading
      onBack={onBack}
      footer={<Button label={t(isLast ? 'common:actions.done' : 'common:actions.next')} onPress={handleNext} />}
    >
      {!isWindowShort && <SectionBanner section={section} />}
      <PageHeading
        variant={isWindowShort ? 'title' : 'display'}
        title={question}
        message={t(`sections.${section}.hint`)}
      />
      <EditableItems section={section} form={form} />
      <ItemFields section={section} form={form} />
      <ItemSuggestions section={section} />
    </ProgressScreen>
  );
}

/** Edits the one section that the route names, or else every section in turn. */
function PlanEditor() {
  const params = useLocalSearchParams<{ section?: string }>();
  const canEdit = useCanEditSafetyPlan();
  const { isError, retry } = useSafetyPlan();
  const [index, setIndex] = useState(0);
  const sections = SAFETY_PLAN_SECTIONS.filter((name) => params.section === undefined || name === params.section);
  const section = sections[index];

  function openSection(nextIndex: number): void {
    if (sections[nextIndex] === undefined) router.dismissTo('/help/safety-plan');
    else setIndex(nextIndex);
  }

  if (!canEdit || section === undefined) return <Redirect href="/help/safety-plan" />;
  if (isError) return <PlanReadError onRetry={retry} />;
  return (
    <SectionEditor
      key={section}
      section={section}
      step={index + 1}
      stepCount={sections.length}
      onBack={() => openSection(index - 1)}
      onNext={() => openSection(index + 1)}
    />
  );
}

export function EditSafetyPlanScreen() {
  return (
    <PersonalHelpGate>
      <PlanEditor />
    </PersonalHelpGate>
  );
}
