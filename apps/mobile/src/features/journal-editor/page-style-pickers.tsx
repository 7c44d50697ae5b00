import { HANDWRITING_FONTS, PAPERS, type HandwritingFont, type Paper } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Diamond } from '../../ui/diamond';
import { HandwritingText } from '../../ui/handwriting-text';
import { SectionHeader } from '../../ui/headings';
import { Column, Grid } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, shadows, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { PaperBackground } from '../journal/paper-background';

/** The four faces differ in Latin letters only, so the sample is not translated. */
const FONT_SAMPLE = 'Hello';

interface SwatchGroupProps<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getLabel: (value: Value) => string;
  renderSwatch: (value: Value, isSelected: boolean) => ReactNode;
}

function SwatchGroup<Value extends string>(props: SwatchGroupProps<Value>) {
  const { title, values, value: selectedValue, onChange, getLabel, renderSwatch } = props;
  return (
    <Column>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title}>
        <Grid columnCount={4} largeTextColumnCount={2} gap="md">
          {values.map((value) => (
            <PressableScale
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              label={null}
              haptic="selection"
              onPress={() => onChange(value)}
              style={styles.option}
            >
              <View aria-hidden>{renderSwatch(value, value === selectedValue)}</View>
              <View style={styles.label}>
                <Text variant="label" align="center">
                  {getLabel(value)}
                </Text>
              </View>
            </PressableScale>
          ))}
        </Grid>
      </View>
    </Column>
  );
}

export function PaperPicker(props: Pick<SwatchGroupProps<Paper>, 'value' | 'onChange'>) {
  const { t } = useTranslation('journal-editor');
  const { colors } = useTheme();
  const swatchHeight = useIsNarrowWindow() ? 60 : 80;
  return (
    <SwatchGroup
      {...props}
      title={t('style.paper')}
      values={PAPERS}
      getLabel={(paper) => t(`style.papers.${paper}`)}
      renderSwatch={(paper, isSelected) => (
        <View style={styles.paperSwatch}>
          <View style={[styles.paper, { height: swatchHeight }]}>
            <PaperBackground paper={paper} scale={0.5} />
          </View>
          {isSelected && <View style={[styles.selectionFrame, { borderColor: colors.primary }]} />}
          {isSelected && (
            <View style={styles.checkMark}>
              <Diamond size={30} color="accent">
                <CheckIcon size={14} weight="bold" color={colors.onAccent} />
              </Diamond>
            </View>
          )}
        </View>
      )}
    />
  );
}

export function FontPicker(props: Pick<SwatchGroupProps<HandwritingFont>, 'value' | 'onChange'>) {
  const { t } = useTranslation('journal-editor');
  const { colors } = useTheme();
  return (
    <SwatchGroup
      {...props}
      title={t('style.handwriting')}
      values={HANDWRITING_FONTS}
      getLabel={(font) => t(`style.fonts.${font}`)}
      renderSwatch={(font, isSelected) => (
        <View style={[styles.font, { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised }]}>
          <HandwritingText font={font} color={isSelected ? 'onPrimary' : 'textPrimary'} style={styles.fontSample}>
            {FONT_SAMPLE}
          </HandwritingText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: { gap: 6 },
  // A long label extends into the gap between two swatches.
  label: { marginHorizontal: -spacing.xs },
  // The margin equals the negative inset of selectionFrame.
  paperSwatch: { marginVertical: spacing.xs },
  paper: {
    ...shadows.paper,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
  },
  selectionFrame: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderRadius: radii.md,
    borderTopLeftRadius: radii.xs,
    borderBottomLeftRadius: radii.xs,
  },
  checkMark: { position: 'absolute', top: -spacing.md, right: -10 },
  font: { minHeight: 52, justifyContent: 'center', borderRadius: radii.md },
  fontSample: { textAlign: 'center' },
});
