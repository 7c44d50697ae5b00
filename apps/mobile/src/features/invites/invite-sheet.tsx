import type { Invite } from '@wellness/domain';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useLanguage } from '../../data/values/use-locale';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { findDisplayNameError } from '../account/display-name';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { InviteLinkPanel } from './invite-link-panel';
import { useCreateInvite, useInvites } from './use-invites';

/** Shows the link of the invite with this id. For a new id, it first shows the form that creates the invite. */
export function InviteSheet({ id, bookId, onClose }: Pick<Invite, 'id' | 'bookId'> & { onClose: () => void }) {
  const { t } = useTranslation('invites');
  const getErrorMessage = useErrorMessage();
  const invite = useInvites().data?.invites.find((candidate) => candidate.id === id);
  const creation = useCreateInvite();
  const [appLanguage] = useLanguage();
  const [language, setLanguage] = useState(appLanguage);
  const [name, setName] = useState('');
  const [shouldShowError, setShouldShowError] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const nameError = findDisplayNameError(name);
  const kind = bookId === null ? 'note' : 'join';

  function submitForm() {
    setShouldShowError(true);
    if (nameError === null) creation.mutate({ id, name, language, bookId });
  }

  // Both steps return a Sheet at the root, so that one native modal stays open.
  if (invite) {
    return (
      <Sheet
        isVisible
        hasSystemView={isSharing}
        onClose={onClose}
        title={t('link.title', { name: invite.name })}
        message={t('link.message')}
      >
        <InviteLinkPanel invite={invite} onSharingChange={setIsSharing} onRevoked={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      hasUnsavedText={name !== ''}
      onClose={onClose}
      title={t(`form.${kind}.title`)}
      message={t(`form.${kind}.message`)}
      footer={
        <>
          {creation.isError && <Notice kind="error" message={getErrorMessage(creation.error)} />}
          <Button icon={LinkSimpleIcon} label={t('form.create')} loading={creation.isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        label={t('form.name')}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
        hint={t(`form.${kind}.nameHint`)}
        error={shouldShowError && nameError ? t(`form.nameErrors.${nameError}`) : undefined}
      />
      <Column>
        <Text variant="label">{t('form.language')}</Text>
        <ChipGroup label={t('form.language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      </Column>
    </Sheet>
  );
}
