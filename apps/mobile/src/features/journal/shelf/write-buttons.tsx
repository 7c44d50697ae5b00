import { router } from 'expo-router';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { useMicrophoneDenial } from '../../attachments/use-microphone-denial';
import { openNewEntry } from '../journal-navigation';

const TOOLS = [
  { tool: 'voice', icon: MicrophoneIcon },
  { tool: 'drawing', icon: ScribbleLoopIcon },
] as const;

export function WriteButtons() {
  const { t } = useTranslation('journal');
  const { isLargeText } = useTheme();
  const isMicrophoneDenied = useMicrophoneDenial().isDenied;
  const tools = TOOLS.filter(({ tool }) => tool !== 'voice' || !isMicrophoneDenied);
  return (
    <Row wrap={isLargeText} justify="center">
      <Button
        icon={PencilSimpleLineIcon}
        label={t('writePage')}
        onPress={() => openNewEntry(null)}
        style={isLargeText ? styles.fullWidth : styles.flexibleWidth}
      />
      {tools.map(({ tool, icon }) => (
        <IconButton
          key={tool}
          variant="surface"
          size={layout.buttonHeight}
          icon={icon}
          iconWeight="regular"
          label={t(`shelf.tools.${tool}`)}
          onPress={() => router.push({ pathname: '/write', params: { tool } })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexibleWidth: { flex: 1, paddingHorizontal: spacing.sm },
  fullWidth: { width: '100%' },
});
