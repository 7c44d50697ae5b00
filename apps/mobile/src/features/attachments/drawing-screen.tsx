import { countDrawingPoints, DRAWING_MAX_POINT_COUNT, type DrawingStroke } from '@wellness/domain';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ThemeOverride } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { BrushToolbars } from './brush-toolbars';
import { DEFAULT_BRUSH } from './drawing-brush';
import { DrawingCanvas } from './drawing-canvas';

const MAX_UNDO_STEP_COUNT = 200;

interface DrawingScreenProps {
  initialStrokes: DrawingStroke[];
  onChange: (strokes: DrawingStroke[]) => void;
  headerLeading: ReactNode;
  /** Says who will see the drawing. */
  audience: ReactNode;
  notice: ReactNode;
}

export function DrawingScreen({ initialStrokes, onChange, headerLeading, audience, notice }: DrawingScreenProps) {
  const { t } = useTranslation('attachments');
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const [{ versions, index }, setHistory] = useState({ versions: [initialStrokes], index: 0 });
  const strokes = versions[index] ?? [];

  function showVersion(nextVersions: DrawingStroke[][], nextIndex: number): void {
    setHistory({ versions: nextVersions, index: nextIndex });
    onChange(nextVersions[nextIndex] ?? []);
  }

  function addVersion(nextStrokes: DrawingStroke[]): void {
    const isOverLimit = brush.tool !== 'eraser' && countDrawingPoints(nextStrokes) > DRAWING_MAX_POINT_COUNT;
    if (isOverLimit) showToast({ kind: 'info', message: t('drawing.full') });
    const earlierVersions = versions.slice(0, index + 1).slice(-MAX_UNDO_STEP_COUNT);
    // A new array also makes the canvas clear a refused stroke.
    showVersion([...earlierVersions, isOverLimit ? [...strokes] : nextStrokes], earlierVersions.length);
  }

  return (
    <Screen
      navigation="none"
      isScrollable={false}
      headerLeading={headerLeading}
      footer={
        // The darkest ink would not show on a dark toolbar.
        <ThemeOverride colorScheme="light">
          <BrushToolbars brush={brush} onChange={setBrush} />
        </ThemeOverride>
      }
      contentStyle={styles.content}
    >
      <Row>
        {audience}
        <View style={styles.spacer} />
        <IconButton
          icon={ArrowUUpLeftIcon}
          label={t('drawing.undo')}
          disabled={index === 0}
          onPress={() => showVersion(versions, index - 1)}
        />
        <IconButton
          icon={ArrowUUpRightIcon}
          label={t('drawing.redo')}
          disabled={index === versions.length - 1}
          onPress={() => showVersion(versions, index + 1)}
        />
      </Row>
      {notice}
      <DrawingCanvas label={t('drawing.canvas')} strokes={strokes} brush={brush} onChange={addVersion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without zIndex, the footer's background clips the canvas's shadow.
  content: { zIndex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  spacer: { flex: 1 },
});
