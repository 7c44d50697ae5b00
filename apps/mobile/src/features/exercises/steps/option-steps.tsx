import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../ui/announce';
import { Card } from '../../../ui/card';
import { Checkbox, RadioGroup } from '../../../ui/choice';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { radii, spacing } from '../../../ui/tokens';

interface OptionStepProps {
  optionIds: readonly string[];
  /** Reads a key path under the step. */
  getStepText: (keyPath: string) => string;
}

/** The chosen option shows its reply. */
export function ChoiceStep({ optionIds, getStepText }: OptionStepProps) {
  const isWindowShort = useIsWindowShort();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const reply = selectedId === null ? undefined : getStepText(`options.${selectedId}.reply`);
  useAnnouncement(reply);
  const options = optionIds.map((id) => ({
    value: id,
    label: getStepText(`options.${id}.label`),
    description: id === selectedId ? reply : undefined,
  }));
  return (
    <Card color="surfaceRaised" style={styles.choices}>
      <RadioGroup
        label={getStepText('title')}
        options={options}
        value={selectedId}
        onChange={setSelectedId}
        isCompact={isWindowShort}
      />
    </Card>
  );
}

function ChecklistItem({ label }: { label: string }) {
  const [isChecked, setIsChecked] = useState(false);
  return <Checkbox label={label} isChecked={isChecked} onChange={setIsChecked} />;
}

export function ChecklistStep({ optionIds, getStepText }: OptionStepProps) {
  return (
    <Card color="surfaceRaised">
      {optionIds.map((id) => (
        <ChecklistItem key={id} label={getStepText(`options.${id}.label`)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { padding: spacing.sm, borderRadius: radii.sheet, borderBottomLeftRadius: radii.sm },
});
