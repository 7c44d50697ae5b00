import { SECOND_MS, type VoiceAttachment } from '@wellness/domain';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../ui/announce';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, radii, spacing } from '../../ui/tokens';
import type { AttachmentOwner } from './attachment-files';
import { formatDuration } from './format-duration';
import { useVoicePlayback } from './use-voice-playback';
import { WaveformBars } from './waveform-bars';

const SEEK_STEP_MS = 5 * SECOND_MS;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Below the distance at which a page starts to turn. */
const SEEK_ACTIVATION_DISTANCE = 3;

export function VoiceClipPlayer({ owner, clip }: { owner: AttachmentOwner; clip: VoiceAttachment }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const playback = useVoicePlayback(owner, clip);
  const { isPlaying, isLoading, positionMs, failure } = playback;
  useAnnouncement(failure && t(`failures.${failure}`));
  const [trackWidth, setTrackWidth] = useState(1);
  const peakLevel = Math.max(1, ...clip.waveform);

  const seekToOffset = (offset: number) => playback.seekTo((offset / trackWidth) * clip.durationMs);
  const seekGesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-SEEK_ACTIVATION_DISTANCE, SEEK_ACTIVATION_DISTANCE],
      onUpdate: ({ x }) => scheduleOnRN(seekToOffset, x),
    }),
    useTapGesture({ onActivate: ({ x }) => scheduleOnRN(seekToOffset, x) }),
  );

  return (
    <Column gap="xs">
      <Row style={[styles.player, { backgroundColor: colors.breathing }]}>
        <IconButton
          icon={isPlaying ? PauseIcon : PlayIcon}
          iconWeight="fill"
          variant="primary"
          label={t(isPlaying ? 'voice.pause' : 'voice.play')}
          onPress={() => playback.togglePlayback()}
        />
        {isLoading ? (
          <ActivityIndicator aria-label={t('loading')} color={colors.textPrimary} style={styles.time} />
        ) : (
          <Text variant="label" style={styles.time}>
            {formatDuration(positionMs > 0 ? positionMs : clip.durationMs)}
          </Text>
        )}
        <GestureDetector gesture={seekGesture}>
          <View
            accessible
            role="slider"
            aria-label={t('voice.position')}
            aria-valuemin={0}
            aria-valuemax={Math.round(clip.durationMs / SECOND_MS)}
            aria-valuenow={Math.round(positionMs / SECOND_MS)}
            aria-valuetext={formatDuration(positionMs)}
            accessibilityActions={SEEK_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              playback.seekTo(positionMs + (actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
            }
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
            style={styles.track}
          >
            <WaveformBars
              levels={clip.waveform.map((level) => level / peakLevel)}
              activeCount={Math.ceil((positionMs / clip.durationMs) * clip.waveform.length)}
              height={26}
              color={colors.textPrimary}
            />
          </View>
        </GestureDetector>
      </Row>
      {failure !== null && (
        <Text role="alert" variant="caption">
          {t(`failures.${failure}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { padding: spacing.xs, paddingRight: spacing.lg, borderRadius: radii.full },
  time: { minWidth: 32 },
  track: { flex: 1, justifyContent: 'center', minHeight: layout.minTouchTarget },
});
