import { router } from 'expo-router';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import { useMicrophoneDenial } from '../../attachments/use-microphone-denial';
import { openNewEntry } from '../journal-navigation';

const TOOLS = [
  { tool: 'voice', icon: MicrophoneIcon },
  { tool: 'drawing', icon: ScribbleLoopIcon },
] as const;

export function WriteButtons() {
  const { t } = useTranslation('journal');
  const { isLargeText } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const isMicrophoneDenied = useMicrophoneDenial().isDenied;
  const writeAction = { label: t('writePage'), onPress: () => openNewEntry(null) };
  const toolActions = TOOLS.filter(({ tool }) => tool !== 'voice' || !isMicrophoneDenied).map(({ tool, icon }) => ({
    icon,
    label: t(`shelf.tools.${tool}`),
    onPress: () => router.push({ pathname: '/write', params: { tool } }),
  }));

  if (isLargeText) {
    return (
      <Column>
        <Button {...writeAction} />
        {toolActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" size="small" />
        ))}
      </Column>
    );
  }
  return (
    <Row>
      <Button {...writeAction} icon={isNarrowWindow ? undefined : PencilSimpleLineIcon} style={styles.writeButton} />
      {toolActions.map((action) => (
        <IconButton key={action.label} {...action} variant="surface" size={layout.buttonHeight} iconWeight="regular" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ writeButton: { flex: 1, paddingHorizontal: spacing.sm } });
