import {
  EMPTY_SAFETY_PLAN,
  removeSafetyPlanItem,
  SAFETY_PLAN_SECTIONS,
  saveSafetyPlanItem,
  type SafetyPlan,
  type SafetyPlanItem,
  type SafetyPlanSection,
} from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useSingletonRecord } from '../../data/records/use-records';
import { useAccountServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';

/** saveItem and removeItem return false, and tell the user, when the change was not stored. */
export function useSafetyPlan() {
  const { t } = useTranslation('safety-plan');
  const { recordStore } = useAccountServices();
  const { data: record, isError, retry } = useSingletonRecord('safety_plan');
  const plan = record?.data ?? EMPTY_SAFETY_PLAN;

  function updatePlan(applyChange: (storedPlan: SafetyPlan) => SafetyPlan): boolean {
    try {
      // Read again: after a failed read, plan is empty and must not replace the stored one.
      const storedPlan = recordStore.getRecord('safety_plan', 'safety_plan')?.data ?? EMPTY_SAFETY_PLAN;
      recordStore.saveRecord({ type: 'safety_plan', id: 'safety_plan', data: applyChange(storedPlan) });
      return true;
    } catch (error) {
      showToast({ kind: 'error', message: t(error instanceof RangeError ? 'sectionFull' : 'saveFailed') });
      return false;
    }
  }

  return {
    plan,
    isEmpty: !isError && SAFETY_PLAN_SECTIONS.every((section) => plan[section].length === 0),
    isError,
    retry,
    saveItem: (section: SafetyPlanSection, item: SafetyPlanItem) =>
      updatePlan((storedPlan) => saveSafetyPlanItem(storedPlan, section, item)),
    removeItem: (section: SafetyPlanSection, itemId: string) =>
      updatePlan((storedPlan) => removeSafetyPlanItem(storedPlan, section, itemId)),
  };
}
