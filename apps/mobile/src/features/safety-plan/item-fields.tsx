import type { SafetyPlanSection } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import type { TextInputRef } from '../../ui/text-input';
import type { ItemForm } from './use-item-form';

const SECTIONS_WITH_PHONE_NUMBERS: SafetyPlanSection[] = ['distractions', 'supportPeople', 'professionals'];

export function ItemFields({ section, form }: { section: SafetyPlanSection; form: ItemForm }) {
  const { t } = useTranslation('safety-plan');
  const { draft, error, isEmpty, updateDraft, submitDraft } = form;
  const errorMessage = error && t(`form.${error}`);
  const phoneNumberRef = useRef<TextInputRef>(null);
  const hasPhoneNumber = SECTIONS_WITH_PHONE_NUMBERS.includes(section);
  const isNewItem = draft.itemId === null;

  return (
    <Column>
      <TextField
        label={t(`sections.${section}.field`)}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        error={error === 'phoneNumberInvalid' ? null : errorMessage}
        enterKeyHint={hasPhoneNumber ? 'next' : 'done'}
        submitBehavior={hasPhoneNumber ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPhoneNumber ? () => phoneNumberRef.current?.focus() : submitDraft}
      />
      {hasPhoneNumber && (
        <TextField
          ref={phoneNumberRef}
          label={t('form.phoneNumber')}
          value={draft.phoneNumber}
          onChangeText={(phoneNumber) => updateDraft({ phoneNumber })}
          error={error === 'phoneNumberInvalid' ? errorMessage : null}
          inputMode="tel"
        />
      )}
      {!isEmpty && (
        <Button
          variant="secondary"
          size="small"
          icon={isNewItem ? PlusIcon : CheckIcon}
          label={t(isNewItem ? 'form.add' : 'form.saveChange')}
          onPress={submitDraft}
        />
      )}
    </Column>
  );
}
