import { useState } from 'react';
import { useAnnouncement } from '../../../ui/announce';
import { Card } from '../../../ui/card';
import { Checkbox, RadioGroup } from '../../../ui/choice';

interface OptionStepProps {
  optionIds: readonly string[];
  /** Reads a key path under the step. */
  getStepText: (keyPath: string) => string;
}

/** The chosen option shows its reply. */
export function ChoiceStep({ optionIds, getStepText }: OptionStepProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const reply = selectedId === null ? undefined : getStepText(`options.${selectedId}.reply`);
  useAnnouncement(reply);
  const options = optionIds.map((id) => ({
    value: id,
    label: getStepText(`options.${id}.label`),
    description: id === selectedId ? reply : undefined,
  }));
  return (
    <Card color="background">
      <RadioGroup label={getStepText('title')} options={options} value={selectedId} onChange={setSelectedId} />
    </Card>
  );
}

function ChecklistItem({ label }: { label: string }) {
  const [isChecked, setIsChecked] = useState(false);
  return <Checkbox label={label} isChecked={isChecked} onChange={setIsChecked} />;
}

export function ChecklistStep({ optionIds, getStepText }: OptionStepProps) {
  return (
    <Card color="background">
      {optionIds.map((id) => (
        <ChecklistItem key={id} label={getStepText(`options.${id}.label`)} />
      ))}
    </Card>
  );
}
