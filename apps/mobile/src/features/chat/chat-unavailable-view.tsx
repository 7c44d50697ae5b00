import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../ui/list-row';
import { StateView } from '../../ui/state-view';
import { openExercise } from '../exercises/open-exercise';
import { HotlineCard } from '../hotlines/hotline-card';

interface ChatUnavailableViewProps {
  reason: 'offline' | 'restricted';
  onOpenJournal: () => void;
}

export function ChatUnavailableView({ reason, onOpenJournal }: ChatUnavailableViewProps) {
  const { t } = useTranslation('chat');
  return (
    <>
      <StateView
        isCompact
        kind={reason === 'offline' ? 'offline' : 'permission'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      />
      <HotlineCard title={t('alternatives.hotline')} message={t(`${reason}.hotline`)} link={null} />
      <List>
        <ListRow
          icon={BookOpenIcon}
          tint="study"
          title={t('alternatives.journal')}
          description={t(`${reason}.journal`)}
          onPress={onOpenJournal}
        />
        <ListRow
          icon={WindIcon}
          tint="breathing"
          title={t('alternatives.breathe')}
          description={t(`${reason}.breathe`)}
          onPress={() => openExercise('physiological-sigh')}
        />
      </List>
    </>
  );
}
