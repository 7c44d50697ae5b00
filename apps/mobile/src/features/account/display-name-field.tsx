import { DISPLAY_NAME_MAX_GRAPHEME_COUNT } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/text-field';
import { findDisplayNameError } from './display-name';

interface DisplayNameFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  shouldShowError: boolean;
  onSubmitEditing?: () => void;
}

export function DisplayNameField({ shouldShowError, ...fieldProps }: DisplayNameFieldProps) {
  const { t } = useTranslation('account');
  const error = shouldShowError ? findDisplayNameError(fieldProps.value) : null;
  return (
    <TextField
      {...fieldProps}
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      error={error && t(`name.errors.${error}`, { limit: DISPLAY_NAME_MAX_GRAPHEME_COUNT })}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
