import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet, type BaseSheetProps } from './sheet';
import { TimePicker, type ClockTime, type TimePickerProps } from './time-picker';

export function TimePickerSheet({ isVisible, onClose, title, value, onChange }: BaseSheetProps & TimePickerProps) {
  const { t } = useTranslation('ui');
  const [draft, setDraft] = useState<ClockTime | null>(null);
  const time = draft ?? value;

  function handleClose() {
    setDraft(null);
    onClose();
  }

  function handleDone() {
    handleClose();
    onChange(time);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      title={title}
      footer={<Button label={t('done')} onPress={handleDone} />}
    >
      <TimePicker value={time} onChange={setDraft} />
    </Sheet>
  );
}
