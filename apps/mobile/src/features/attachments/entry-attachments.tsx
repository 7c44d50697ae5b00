import type { DrawingAttachment, JournalEntry } from '@wellness/domain';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountServices } from '../../data/services-context';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { AttachmentOwner } from './attachment-files';
import { DrawingImage } from './drawing-image';
import { findIndexedFile } from './file-index';
import { PhotoPrint } from './photo-print';
import { PhotoViewer } from './photo-viewer';
import { TapedPrint } from './taped-print';
import { VoiceClipPlayer } from './voice-clip-player';

type EntryOwner = AttachmentOwner & { data: JournalEntry };

function useUploadFailure({ attachments }: JournalEntry) {
  const { accountValues } = useAccountServices();
  return useSyncExternalStore(accountValues.subscribe, () =>
    attachments
      .map(({ id }) => findIndexedFile(accountValues, id)?.status)
      .find((status) => status === 'over_quota' || status === 'rejected'),
  );
}

/** Light stroke colors lack contrast on kraft paper, so there the drawing has a white background. */
function PageDrawing({ record, drawing }: { record: EntryOwner; drawing: DrawingAttachment }) {
  const image = <DrawingImage owner={record} drawing={drawing} />;
  if (record.data.paper !== 'kraft') return image;
  return (
    <View style={styles.drawingPrint}>
      <TapedPrint seed={drawing.sha256}>{image}</TapedPrint>
    </View>
  );
}

/** The photos, drawing and voice clip of a saved entry, as they lie on its page. */
export function EntryAttachments({ record }: { record: EntryOwner }) {
  const { t } = useTranslation('attachments');
  const { isLargeText } = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const uploadFailure = useUploadFailure(record.data);
  const { attachments, font } = record.data;
  if (attachments.length === 0) return null;

  const photos = attachments.filter((attachment) => attachment.kind === 'photo');
  const drawing = attachments.find((attachment) => attachment.kind === 'drawing');
  const clip = attachments.find((attachment) => attachment.kind === 'voice');
  const columnStyle = isLargeText ? styles.fullWidth : styles.halfWidth;
  const photoStyle = photos.length === 1 && !drawing ? styles.singlePhoto : columnStyle;

  return (
    <Column gap="lg">
      {(photos.length > 0 || drawing) && (
        <View style={styles.pictures}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={photoStyle}>
              <PhotoPrint
                owner={record}
                photo={photo}
                number={index + 1}
                font={font}
                onOpen={() => setViewedIndex(index)}
              />
            </View>
          ))}
          {drawing && (
            <View style={photos.length % 2 === 1 ? columnStyle : styles.fullWidth}>
              <PageDrawing record={record} drawing={drawing} />
            </View>
          )}
        </View>
      )}
      {clip && (
        <View style={!isLargeText && styles.clip}>
          <VoiceClipPlayer key={clip.id} owner={record} clip={clip} />
        </View>
      )}
      {uploadFailure === 'over_quota' && (
        <Notice icon={CloudSlashIcon} title={t('errors.attachment_quota_exceeded')} message={t('overQuota')} />
      )}
      {uploadFailure === 'rejected' && <Notice icon={CloudSlashIcon} message={t('uploadRejected')} />}
      {viewedIndex !== null && (
        <PhotoViewer
          owner={record}
          photos={photos}
          font={font}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pictures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xxl,
    paddingTop: spacing.lg,
  },
  singlePhoto: { width: '78%' },
  halfWidth: { width: '48%' },
  fullWidth: { width: '100%' },
  drawingPrint: { alignSelf: 'center', width: '90%' },
  clip: { maxWidth: 264 },
});
