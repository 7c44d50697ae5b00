import { VOICE_CLIP_MAX_DURATION_MS } from '@wellness/domain';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { artworkColors } from '../../ui/colors';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CapturePanel } from './capture-panel';
import { formatDuration } from './format-duration';
import type { VoiceCapture } from './voice-capture';
import { WaveformBars } from './waveform-bars';

const LIVE_BAR_COUNT = 52;

export function VoiceRecorderPanel({
  capture,
  onDiscardRequest,
}: {
  capture: VoiceCapture;
  onDiscardRequest: () => void;
}) {
  const { t } = useTranslation('attachments');
  const { phase, durationMs, levels } = useStore(capture.store);
  const isPaused = phase === 'paused';
  const recentLevels = levels.slice(-LIVE_BAR_COUNT);

  function requestDiscard(): void {
    if (!isPaused) capture.togglePause();
    onDiscardRequest();
  }

  return (
    <CapturePanel>
      <Column gap="xxs" align="center">
        <Text role="status" aria-live="polite" variant="label" color="textSecondary">
          {t(isPaused ? 'recorder.paused' : 'recorder.recording')}
        </Text>
        <Row align="baseline">
          <Text role="timer" variant="displayLarge">
            {formatDuration(durationMs)}
          </Text>
          <Text>{t('recorder.limit', { duration: formatDuration(VOICE_CLIP_MAX_DURATION_MS) })}</Text>
        </Row>
      </Column>
      <WaveformBars
        levels={Array.from({ length: LIVE_BAR_COUNT }, (_, index) => recentLevels[index] ?? 0)}
        activeCount={isPaused ? 0 : recentLevels.length}
        height={56}
        color={artworkColors.marigold}
      />
      <Row gap="xxxl" justify="center">
        <IconButton icon={TrashIcon} label={t('recorder.discard')} onPress={requestDiscard} />
        <IconButton
          icon={StopIcon}
          iconWeight="fill"
          variant="accent"
          size={68}
          label={t('recorder.stop')}
          onPress={() => capture.stopRecording('user')}
        />
        <IconButton
          icon={isPaused ? MicrophoneIcon : PauseIcon}
          label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
          onPress={capture.togglePause}
        />
      </Row>
    </CapturePanel>
  );
}
