import type { Language } from '@wellness/domain';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { OptionSheet } from '../../ui/option-sheet';
import { LANGUAGE_OPTIONS } from './language-options';

interface LanguageButtonProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

/** For the recipient of a link whose sender chose the wrong language. */
export function LanguageButton({ label, ...choice }: LanguageButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton icon={TranslateIcon} label={label} onPress={() => setIsSheetVisible(true)} />
      <OptionSheet
        {...choice}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
}
