import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import type { ZoomHandle } from './zoomable-view';

interface PhotoControlsProps {
  isZoomed: boolean;
  hasSeveralPhotos: boolean;
  onToggleZoom: () => void;
  onPan: ZoomHandle['panView'];
  /** step is 1 for the next photo, and -1 for the previous. */
  onStep: (step: number) => void;
}

/** A button for each gesture. Like a drag, the arrows pan a zoomed photo and otherwise change the photo. */
export function PhotoControls({ isZoomed, hasSeveralPhotos, onToggleZoom, onPan, onStep }: PhotoControlsProps) {
  const { t } = useTranslation('attachments');
  const canStep = hasSeveralPhotos && !isZoomed;
  return (
    <Row gap={isZoomed ? 'md' : 'xxxl'} justify="center" style={styles.controls}>
      {canStep && <IconButton icon={CaretLeftIcon} label={t('photo.previous')} onPress={() => onStep(-1)} />}
      {isZoomed && (
        <>
          <IconButton icon={ArrowLeftIcon} label={t('photo.panLeft')} onPress={() => onPan(-1, 0)} />
          <IconButton icon={ArrowUpIcon} label={t('photo.panUp')} onPress={() => onPan(0, -1)} />
        </>
      )}
      <IconButton
        icon={isZoomed ? MagnifyingGlassMinusIcon : MagnifyingGlassPlusIcon}
        variant={isZoomed ? 'accent' : 'tonal'}
        label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
        onPress={onToggleZoom}
      />
      {isZoomed && (
        <>
          <IconButton icon={ArrowDownIcon} label={t('photo.panDown')} onPress={() => onPan(0, 1)} />
          <IconButton icon={ArrowRightIcon} label={t('photo.panRight')} onPress={() => onPan(1, 0)} />
        </>
      )}
      {canStep && <IconButton icon={CaretRightIcon} label={t('photo.next')} onPress={() => onStep(1)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { padding: spacing.md } });
