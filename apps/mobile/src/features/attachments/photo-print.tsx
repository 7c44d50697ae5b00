import type { HandwritingFont, PhotoAttachment } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HandwritingText } from '../../ui/handwriting-text';
import { PressableScale } from '../../ui/pressable-scale';
import { spacing } from '../../ui/tokens';
import { getAttachmentFailure } from './attachment-failure';
import type { AttachmentOwner } from './attachment-files';
import { PLACEHOLDER_MIN_HEIGHT } from './attachment-placeholder';
import { PhotoImage } from './photo-image';
import { encodePhotoUrl } from './photo-url';
import { TapedPrint } from './taped-print';
import { useAttachmentContent } from './use-attachment-content';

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
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photo.width / photo.height));
  return (
    <PressableScale label={label} onPress={onOpen}>
      <TapedPrint seed={photo.sha256}>
        <View style={error ? styles.failure : { aspectRatio }}>
          <PhotoImage owner={owner} photo={photo} />
        </View>
        <HandwritingText font={font} scale={0.75} numberOfLines={3} style={styles.caption}>
          {photo.caption}
        </HandwritingText>
      </TapedPrint>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  failure: { minHeight: PLACEHOLDER_MIN_HEIGHT },
  caption: { minHeight: spacing.lg, marginTop: spacing.xxs, textAlign: 'center' },
});
