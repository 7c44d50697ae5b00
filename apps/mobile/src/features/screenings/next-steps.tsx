import { findExercise, type ScoredScreeningTool } from '@wellness/domain';
import { router } from 'expo-router';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import type { Tint } from '../../ui/colors';
import { SectionHeader } from '../../ui/headings';
import type { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';

/** A tool's name stands for the self-help step that suits it. */
type StepName = ScoredScreeningTool | 'talk' | 'safetyPlan' | 'help';

interface StepTarget {
  path: string;
  minuteCount?: number;
}

function getExerciseTarget(exerciseId: string): StepTarget {
  return { path: `/exercise/${exerciseId}`, minuteCount: findExercise(exerciseId)?.minutes };
}

const STEPS: Record<StepName, StepTarget & { icon: Icon; tint: Tint }> = {
  phq9: { icon: CardsIcon, tint: 'relaxation', path: '/flashcards/heavy-days' },
  gad7: { icon: ClockCountdownIcon, tint: 'cbt', ...getExerciseTarget('worry-window') },
  pss10: { icon: WindIcon, tint: 'breathing', ...getExerciseTarget('box-breathing') },
  who5: { icon: CardsIcon, tint: 'grounding', path: '/flashcards/small-moments' },
  talk: { icon: ChatsCircleIcon, tint: 'study', path: '/talk-to-someone' },
  safetyPlan: { icon: ListChecksIcon, tint: 'breathing', path: '/help/safety-plan' },
  help: { icon: LifebuoyIcon, tint: 'cbt', path: '/help' },
};

export function NextSteps({ stepNames }: { stepNames: StepName[] }) {
  const { t } = useTranslation('screenings');
  return (
    <Column gap="xxs">
      <SectionHeader title={t('nextSteps.title')} />
      <List>
        {stepNames.map((name) => (
          <ListRow
            key={name}
            icon={STEPS[name].icon}
            tint={STEPS[name].tint}
            title={t(`nextSteps.${name}.title`)}
            description={t(`nextSteps.${name}.description`, { minuteCount: STEPS[name].minuteCount })}
            onPress={() => router.push(STEPS[name].path)}
          />
        ))}
      </List>
    </Column>
  );
}
