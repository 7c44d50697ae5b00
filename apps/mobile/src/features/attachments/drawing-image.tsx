import { getPointBounds, type DrawingAttachment, type DrawingStroke } from '@wellness/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii } from '../../ui/tokens';
import { getAttachmentFailure } from './attachment-failure';
import type { AttachmentOwner } from './attachment-files';
import { AttachmentPlaceholder, PLACEHOLDER_MIN_HEIGHT } from './attachment-placeholder';
import { DRAWING_CROP_MARGIN, getStrokePath, STYLE_BY_TOOL } from './stroke-path';
import { requireDrawing, useAttachmentContent } from './use-attachment-content';

const CroppedStrokes = memo(function CroppedStrokes(props: { strokes: DrawingStroke[]; isCompact: boolean }) {
  const { strokes, isCompact } = props;
  const { t } = useTranslation('attachments');
  const points = strokes.flatMap((stroke) => stroke.points);
  const { left, top, right, bottom } = getPointBounds(points, DRAWING_CROP_MARGIN);
  const width = right - left;
  const height = bottom - top;
  return (
    <View
      accessible
      role="img"
      aria-label={t('drawing.name')}
      style={isCompact ? styles.thumbnail : [styles.drawing, { maxWidth: width }]}
    >
      <View style={isCompact ? styles.thumbnail : { aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`${left} ${top} ${width} ${height}`}>
          {strokes.map((stroke, index) => (
            <Path
              key={index}
              d={getStrokePath(stroke)}
              fill={stroke.color}
              fillOpacity={STYLE_BY_TOOL[stroke.tool].opacity}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
});

interface DrawingImageProps {
  owner: AttachmentOwner;
  drawing: DrawingAttachment;
  /** Fills its parent. Otherwise it takes its own height, and is never larger than it was drawn. */
  isCompact?: boolean;
}

export function DrawingImage({ owner, drawing, isCompact = false }: DrawingImageProps) {
  const { data: strokes, error } = useAttachmentContent(owner, drawing, requireDrawing);
  if (strokes) return <CroppedStrokes strokes={strokes} isCompact={isCompact} />;
  return (
    <View style={isCompact ? styles.thumbnail : styles.placeholder}>
      <AttachmentPlaceholder kind="drawing" failure={error && getAttachmentFailure(error)} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1 },
  drawing: { alignSelf: 'center', width: '100%' },
  placeholder: { minHeight: PLACEHOLDER_MIN_HEIGHT, borderRadius: radii.sm, overflow: 'hidden' },
});
