import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Illustration } from '../../ui/illustration';
import { Sheet } from '../../ui/sheet';
import { spacing } from '../../ui/tokens';
import type { DictationProblem } from './use-dictation';

interface MicrophoneProblemSheetProps {
  problem: DictationProblem | null;
  onClose: () => void;
}

export function MicrophoneProblemSheet({ problem, onClose }: MicrophoneProblemSheetProps) {
  const { t } = useTranslation(['journal-editor', 'common']);
  const { deviceSystem } = useServices();
  if (problem === null) return null;

  function openSettings(): void {
    onClose();
    void deviceSystem.openAppSettings();
  }

  const isDenied = problem === 'denied';
  const artwork = isDenied ? artworks.emptyPermission : artworks.emptyError;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      header={<Illustration artwork={artwork} width={150} style={styles.artwork} />}
      title={t(`microphoneProblems.${problem}.title`)}
      message={t(`microphoneProblems.${problem}.message`)}
      footer={
        <>
          <Button label={t('microphoneProblems.keepTyping')} onPress={onClose} />
          {isDenied && <Button variant="link" label={t('common:actions.openSettings')} onPress={openSettings} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Offsets the SVG's transparent left margin, so that the artwork aligns with the title.
  artwork: { marginLeft: -spacing.lg },
});
