import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useTranslation } from 'react-i18next';
import { openHelp } from '../../ui/help-button';
import { List, ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Sheet } from '../../ui/sheet';

interface NoteOptionsSheetProps {
  authorName: string;
  isVisible: boolean;
  onClose: () => void;
}

/** The choices besides keeping or removing a waiting note. */
export function NoteOptionsSheet({ authorName, isVisible, onClose }: NoteOptionsSheetProps) {
  const { t } = useTranslation('supporters');

  function postponeDecision(): void {
    onClose();
    navigateBack();
  }

  function showHelp(): void {
    onClose();
    openHelp();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('waiting.noteFrom', { name: authorName })}>
      <List>
        <ListRow title={t('options.postpone')} icon={HourglassMediumIcon} tint="study" onPress={postponeDecision} />
        <ListRow title={t('options.getHelp')} icon={LifebuoyIcon} tint="breathing" onPress={showHelp} />
      </List>
    </Sheet>
  );
}
