import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from './choice';
import { Notice } from './notice';
import type { OptionValue, SingleChoiceProps } from './option';
import { Sheet, type BaseSheetProps } from './sheet';
import { TextField } from './text-field';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 15;

type OptionSheetProps<Value extends OptionValue> = BaseSheetProps & Omit<SingleChoiceProps<Value>, 'label'>;

export function OptionSheet<Value extends OptionValue>({
  isVisible,
  onClose,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter((option) => option.label.toLowerCase().includes(query.trim().toLowerCase()));

  function handleClose() {
    setQuery('');
    onClose();
  }

  function handleChange(selectedValue: Value) {
    handleClose();
    onChange(selectedValue);
  }

  return (
    <Sheet isVisible={isVisible} onClose={handleClose} title={title}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <TextField
          label={t('select.search')}
          icon={MagnifyingGlassIcon}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      {matchingOptions.length > 0 ? (
        <RadioGroup isCompact label={title} options={matchingOptions} value={value} onChange={handleChange} />
      ) : (
        <Notice isAnnounced message={t('select.noResults')} />
      )}
    </Sheet>
  );
}
