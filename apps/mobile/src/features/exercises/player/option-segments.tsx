import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../ui/layout';
import type { OptionValue } from '../../../ui/option';
import { Segments, type SegmentsProps } from '../../../ui/segments';
import { Text } from '../../../ui/text';

type LabelledSegmentsProps<Value extends OptionValue> = SegmentsProps<Value> & { isLabelInline?: boolean };

export function LabelledSegments<Value extends OptionValue>({ isLabelInline, ...props }: LabelledSegmentsProps<Value>) {
  return (
    <Column gap="xs" style={isLabelInline && styles.inline}>
      <Text variant="label" style={isLabelInline && styles.inlineLabel}>
        {props.label}
      </Text>
      <View style={isLabelInline && styles.inlineSegments}>
        <Segments {...props} />
      </View>
    </Column>
  );
}

type MinuteSegmentsProps = Omit<LabelledSegmentsProps<number>, 'options'> & { minuteOptions: readonly number[] };

export function MinuteSegments({ minuteOptions, ...props }: MinuteSegmentsProps) {
  const { t } = useTranslation('exercises');
  return (
    <LabelledSegments
      {...props}
      options={minuteOptions.map((count) => ({ value: count, label: t('minutes', { count }) }))}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { minWidth: 60 },
  inlineSegments: { flex: 1 },
});
