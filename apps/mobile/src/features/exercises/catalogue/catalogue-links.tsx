import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list-row';
import { openExercise } from '../open-exercise';

export function CatalogueLinks() {
  const { t } = useTranslation('exercises');
  return (
    <Column gap="xs">
      <SectionHeader title={t('catalogue.more')} />
      <List>
        <ListRow
          icon={WavesIcon}
          tint="grounding"
          title={t('catalogue.urge')}
          description={t('catalogue.urgeDescription')}
          onPress={() => openExercise('urge-five-minutes')}
        />
        <ListRow
          icon={CardsIcon}
          tint="cbt"
          title={t('catalogue.flashcards')}
          description={t('catalogue.flashcardsDescription')}
          onPress={() => router.push('/flashcards')}
        />
        <ListRow
          icon={ListChecksIcon}
          tint="breathing"
          title={t('catalogue.screenings')}
          description={t('catalogue.screeningsDescription')}
          onPress={() => router.push('/screenings')}
        />
        <ListRow
          icon={CalendarDotsIcon}
          tint="study"
          title={t('examDates.title')}
          description={t('catalogue.examDatesDescription')}
          onPress={() => router.push('/exam-dates')}
        />
        <ListRow
          icon={ClockCounterClockwiseIcon}
          tint="relaxation"
          title={t('history.title')}
          description={t('catalogue.historyDescription')}
          onPress={() => router.push('/exercise-history')}
        />
      </List>
    </Column>
  );
}
