import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FieldButton } from './field-button';
import type { OptionValue, SingleChoiceProps } from './option';
import { OptionSheet } from './option-sheet';

export function SelectField<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  error,
}: SingleChoiceProps<Value> & { error?: string | null }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
