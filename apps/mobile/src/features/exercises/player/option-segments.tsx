import { useTranslation } from 'react-i18next';
import { Column } from '../../../ui/layout';
import type { OptionValue, SingleChoiceProps } from '../../../ui/option';
import { Segments } from '../../../ui/segments';
import { Text } from '../../../ui/text';

export function LabelledSegments<Value extends OptionValue>(props: SingleChoiceProps<Value>) {
  return (
    <Column gap="xs">
      <Text variant="label">{props.label}</Text>
      <Segments {...props} />
    </Column>
  );
}

type MinuteSegmentsProps = Omit<SingleChoiceProps<number>, 'options'> & { minuteOptions: readonly number[] };

export function MinuteSegments({ minuteOptions, ...props }: MinuteSegmentsProps) {
  const { t } = useTranslation('exercises');
  return (
    <LabelledSegments
      {...props}
      options={minuteOptions.map((count) => ({ value: count, label: t('minutes', { count }) }))}
    />
  );
}
