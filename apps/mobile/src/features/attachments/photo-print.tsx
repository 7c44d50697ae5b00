import type { HandwritingFont, PhotoAttachment } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HandwritingText } from '../../ui/handwriting-text';
import { PressableScale } from '../../ui/pressable-scale';
import { getSeededRotation } from '../../ui/seeded-style';
import { Tape } from '../../ui/tape';
import { shadows, spacing } from '../../ui/tokens';
import { getAttachmentFailure } from './attachment-failure';
import type { AttachmentOwner } from './attachment-files';
import { PLACEHOLDER_MIN_HEIGHT } from './attachment-placeholder';
import { PhotoImage } from './photo-image';
import { encodePhotoUrl } from './photo-url';
import { useAttachmentContent } from './use-attachment-content';

export const PRINT_COLOR = '#FFFFFF';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.25;

interface PhotoPrintProps {
  owner: AttachmentOwner;
  photo: PhotoAttachment;
  /** Its position on the page, from 1. */
  number: number;
  font: HandwritingFont;
  onOpen: () => void;
}

/** A photo as an instant print, taped to the page at a slight angle. */
export function PhotoPrint({ owner, photo, number, font, onOpen }: PhotoPrintProps) {
  const { t } = useTranslation('attachments');
  const { error } = useAttachmentContent(owner, photo, encodePhotoUrl);
  const placeholderTexts = error ? [t('photo.name'), t(`failures.${getAttachmentFailure(error)}`)] : [];
  const label = [t('photo.open', { number }), ...placeholderTexts, photo.caption].filter(Boolean).join(', ');
  const rotation = getSeededRotation(photo.sha256);
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photo.width / photo.height));
  return (
    <PressableScale label={label} onPress={onOpen}>
      <View style={[styles.print, { transform: [{ rotate: `${rotation}deg` }] }]}>
        <View style={error ? styles.failure : { aspectRatio }}>
          <PhotoImage owner={owner} photo={photo} />
        </View>
        <HandwritingText font={font} scale={0.75} numberOfLines={3} style={styles.caption}>
          {photo.caption}
        </HandwritingText>
        <Tape color={rotation < 0 ? 'pink' : 'mint'} style={styles.tape} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  print: { ...shadows.paper, padding: 7, paddingBottom: spacing.xs, backgroundColor: PRINT_COLOR },
  failure: { minHeight: PLACEHOLDER_MIN_HEIGHT },
  caption: { minHeight: spacing.lg, marginTop: spacing.xxs, textAlign: 'center' },
  tape: { position: 'absolute', top: -11, alignSelf: 'center', transform: [{ rotate: '-3deg' }] },
});
