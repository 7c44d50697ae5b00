import type { Attachment } from '@wellness/domain';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PressableScale } from '../../ui/pressable-scale';
import { getSeededRotation } from '../../ui/seeded-style';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shadows, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import type { AttachmentOwner } from '../attachments/attachment-files';
import { AttachmentPlaceholder } from '../attachments/attachment-placeholder';
import { DrawingImage } from '../attachments/drawing-image';
import { formatDuration } from '../attachments/format-duration';
import { PhotoImage } from '../attachments/photo-image';
import { PRINT_COLOR } from '../attachments/taped-print';

function Thumbnail({ owner, attachment }: { owner: AttachmentOwner; attachment: Attachment }) {
  const { colors } = useTheme();
  if (attachment.kind === 'photo') return <PhotoImage owner={owner} photo={attachment} isCompact />;
  if (attachment.kind === 'drawing') return <DrawingImage owner={owner} drawing={attachment} isCompact />;
  return (
    <View style={[styles.clip, { backgroundColor: colors.breathing }]}>
      <WaveformIcon size={26} color={colors.textPrimary} />
      <Text variant="caption" weight="semibold" maxScale={1.3}>
        {formatDuration(attachment.durationMs)}
      </Text>
    </View>
  );
}

interface AttachmentTrayProps {
  owner: AttachmentOwner;
  attachments: Attachment[];
  /** Shows a placeholder for an attachment that is being prepared. */
  isBusy: boolean;
  onOpen: (attachmentId: string) => void;
}

export function AttachmentTray({ owner, attachments, isBusy, onOpen }: AttachmentTrayProps) {
  const { t } = useTranslation('journal-editor');
  const printStyle = [styles.print, useIsNarrowWindow() && styles.narrowPrint];
  if (attachments.length === 0 && !isBusy) return null;

  function getLabel(attachment: Attachment): string {
    if (attachment.kind === 'drawing') return t('attachments.drawing.title');
    if (attachment.kind === 'voice')
      return t('attachments.voice.open', { duration: formatDuration(attachment.durationMs) });
    const photos = attachments.filter(({ kind }) => kind === 'photo');
    return t('attachments.photo.open', { number: photos.indexOf(attachment) + 1 });
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tray}>
      {attachments.map((attachment) => (
        <PressableScale key={attachment.id} label={getLabel(attachment)} onPress={() => onOpen(attachment.id)}>
          <View style={[printStyle, { transform: [{ rotate: `${getSeededRotation(attachment.sha256)}deg` }] }]}>
            <Thumbnail owner={owner} attachment={attachment} />
          </View>
        </PressableScale>
      ))}
      {isBusy && (
        <View style={printStyle}>
          <AttachmentPlaceholder failure={null} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  print: {
    ...shadows.paper,
    width: 72,
    height: 82,
    padding: spacing.xs,
    paddingBottom: 14,
    backgroundColor: PRINT_COLOR,
  },
  narrowPrint: { width: 60, height: 66, paddingBottom: 10 },
  clip: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
