import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { layout } from '../../../ui/tokens';

interface WorksheetFooterProps {
  nextLabel: string;
  onNext: () => void;
  onBack: (() => void) | null;
}

export function WorksheetFooter({ nextLabel, onNext, onBack }: WorksheetFooterProps) {
  const { t } = useTranslation('common');
  return (
    <Row gap="md">
      {onBack && (
        <IconButton icon={ArrowLeftIcon} label={t('actions.back')} size={layout.buttonHeight} onPress={onBack} />
      )}
      <Button label={nextLabel} onPress={onNext} style={styles.nextButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  nextButton: { flex: 1 },
});
