import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { HighlighterIcon } from 'phosphor-react-native/src/icons/Highlighter';
import { PenIcon } from 'phosphor-react-native/src/icons/Pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { BRUSH_SIZES, INKS, type Brush } from './drawing-brush';
import { Toolbar, ToolbarButton, ToolbarItem } from './toolbar';

const TOOLS = [
  { tool: 'pen', icon: PenIcon },
  { tool: 'marker', icon: HighlighterIcon },
  { tool: 'eraser', icon: EraserIcon },
] as const;

const DOT_DIAMETER_BY_SIZE = { thin: 5, medium: 10, thick: 17 };
const INK_DOT_DIAMETER = 24;

interface DotOptionProps {
  label: string;
  color: string;
  diameter: number;
  isSelected: boolean;
  onPress: () => void;
}

function DotOption({ label, color, diameter, isSelected, onPress }: DotOptionProps) {
  const { colors } = useTheme();
  return (
    <ToolbarItem role="radio" aria-checked={isSelected} label={label} onPress={onPress}>
      <View style={[styles.ring, isSelected && { borderColor: colors.textPrimary }]}>
        <View style={{ width: diameter, height: diameter, borderRadius: radii.full, backgroundColor: color }} />
      </View>
    </ToolbarItem>
  );
}

export function BrushToolbars({ brush, onChange }: { brush: Brush; onChange: (brush: Brush) => void }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const isErasing = brush.tool === 'eraser';
  return (
    <>
      <Toolbar label={t('drawing.toolsLabel')} color="surface">
        {TOOLS.map(({ tool, icon }) => (
          <ToolbarButton
            key={tool}
            role="radio"
            aria-checked={brush.tool === tool}
            isSelected={brush.tool === tool}
            icon={icon}
            label={t(`drawing.tools.${tool}`)}
            onPress={() => onChange({ ...brush, tool })}
          />
        ))}
        {BRUSH_SIZES.map((size) => (
          <DotOption
            key={size}
            label={t(`drawing.sizes.${size}`)}
            color={colors.textPrimary}
            diameter={DOT_DIAMETER_BY_SIZE[size]}
            isSelected={brush.size === size}
            onPress={() => onChange({ ...brush, size })}
          />
        ))}
      </Toolbar>
      <Toolbar label={t('drawing.inksLabel')} color="surface">
        {INKS.map(({ name, color }) => (
          <DotOption
            key={name}
            label={t(`drawing.inks.${name}`)}
            color={color}
            diameter={INK_DOT_DIAMETER}
            isSelected={brush.color === color && !isErasing}
            onPress={() => onChange({ ...brush, color, tool: isErasing ? 'pen' : brush.tool })}
          />
        ))}
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
