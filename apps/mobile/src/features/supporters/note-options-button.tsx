import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openHelp } from '../../ui/help-button';
import { IconButton } from '../../ui/icon-button';
import { List, ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Sheet } from '../../ui/sheet';

/** The choices besides keeping or removing a waiting note. */
export function NoteOptionsButton() {
  const { t } = useTranslation('supporters');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function postponeDecision(): void {
    closeSheet();
    navigateBack();
  }

  function showHelp(): void {
    closeSheet();
    openHelp();
  }

  return (
    <>
      <IconButton icon={DotsThreeIcon} label={t('options.title')} onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} onClose={closeSheet} title={t('options.title')}>
        <List>
          <ListRow title={t('options.postpone')} icon={HourglassMediumIcon} tint="study" onPress={postponeDecision} />
          <ListRow title={t('options.getHelp')} icon={LifebuoyIcon} tint="breathing" onPress={showHelp} />
        </List>
      </Sheet>
    </>
  );
}
