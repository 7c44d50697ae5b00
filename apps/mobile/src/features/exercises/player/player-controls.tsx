import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

const PLAY_BUTTON_SIZE = 68;

interface PlayerControlsProps {
  isRunning: boolean;
  onTogglePause: () => void;
  leading: ReactNode;
  trailing: ReactNode;
  /** One line at any text size. A taller footer is unpinned by Screen, and the pause button with it. */
  caption?: string;
}

export function PlayerCaption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {children}
    </Text>
  );
}

export function PlayerControls({ isRunning, onTogglePause, leading, trailing, caption }: PlayerControlsProps) {
  const { t } = useTranslation('exercises');
  const { colorScheme } = useTheme();
  return (
    <>
      <Row gap="xxxl" justify="center">
        {leading}
        <IconButton
          icon={isRunning ? PauseIcon : PlayIcon}
          iconWeight="fill"
          label={t(isRunning ? 'controls.pause' : 'controls.resume')}
          variant={colorScheme === 'dark' ? 'inverse' : 'primary'}
          size={PLAY_BUTTON_SIZE}
          onPress={onTogglePause}
        />
        {trailing}
      </Row>
      {caption !== undefined && <PlayerCaption>{caption}</PlayerCaption>}
    </>
  );
}
