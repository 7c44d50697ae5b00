import type { HandwritingFont, PhotoAttachment } from '@wellness/domain';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colorsByScheme } from '../../ui/colors';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { HandwritingText } from '../../ui/handwriting-text';
import { HeaderRow } from '../../ui/header-row';
import { HelpButton } from '../../ui/help-button';
import { HeaderLeadingButton } from '../../ui/header-leading-button';
import { useIsScreenVisible } from '../../ui/screen-visibility';
import { Text } from '../../ui/text';
import { ThemeOverride } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { AttachmentOwner } from './attachment-files';
import { PhotoControls } from './photo-controls';
import { PhotoImage } from './photo-image';
import { ZoomableView, type ZoomHandle } from './zoomable-view';

interface PhotoViewerProps {
  owner: AttachmentOwner;
  photos: PhotoAttachment[];
  font: HandwritingFont;
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ owner, photos, font, index, onIndexChange, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('attachments');
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ZoomHandle>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  // A native modal would cover the crisis screen and the app lock.
  const isScreenVisible = useIsScreenVisible();
  const photo = photos[index];
  if (!photo || !isScreenVisible) return null;

  const title = t('photo.position', { number: index + 1, total: photos.length });
  const showAdjacentPhoto = (step: number) => onIndexChange((index + step + photos.length) % photos.length);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ThemeOverride colorScheme="dark">
        <GestureHandlerRootView style={[styles.viewer, { paddingBottom: insets.bottom }]}>
          <HeaderRow>
            <HeaderLeadingButton icon={XIcon} label={t('photo.close')} onPress={onClose} />
            <Text role="heading" variant="heading" maxScale={1.2} style={styles.fill}>
              {title}
            </Text>
          </HeaderRow>
          <View accessible role="img" aria-label={photo.caption || title} style={styles.fill}>
            <ZoomableView key={photo.id} ref={zoomRef} onZoomChange={setIsZoomed} onSwipe={showAdjacentPhoto}>
              <PhotoImage owner={owner} photo={photo} contentFit="contain" />
            </ZoomableView>
          </View>
          <HandwritingText font={font} color="textPrimary" style={styles.caption}>
            {photo.caption}
          </HandwritingText>
          <PhotoControls
            isZoomed={isZoomed}
            hasSeveralPhotos={photos.length > 1}
            onToggleZoom={() => zoomRef.current?.toggleZoom()}
            onPan={(directionX, directionY) => zoomRef.current?.panView(directionX, directionY)}
            onStep={showAdjacentPhoto}
          />
          <HelpButton />
        </GestureHandlerRootView>
      </ThemeOverride>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.sm, backgroundColor: colorsByScheme.dark.background },
  fill: { flex: 1 },
  caption: { minHeight: HANDWRITING_LINE_HEIGHT, paddingHorizontal: spacing.xl, textAlign: 'center' },
});
