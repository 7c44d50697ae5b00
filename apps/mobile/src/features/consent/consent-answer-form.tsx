import type { ConsentAnswer, Language, OpenConsentLink } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { TextField } from '../../ui/text-field';
import { findDisplayNameError } from '../account/display-name';
import { ConsentDetails } from './consent-details';
import { ConsentLinkOutcome } from './consent-link-outcome';
import { useAnswerConsentLink } from './use-consent-link';

interface ConsentAnswerFormProps {
  token: string;
  link: OpenConsentLink;
  language: Language;
  onLinkUnusable: () => void;
}

export function ConsentAnswerForm({ token, link, language, onLinkUnusable }: ConsentAnswerFormProps) {
  const { t } = useTranslation('consent-message');
  const getErrorMessage = useErrorMessage();
  const [parentName, setParentName] = useState('');
  const [isAdultConfirmed, setIsAdultConfirmed] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const answer = useAnswerConsentLink(token, link.region);
  const name = link.childName;
  const isNameInvalid = link.isNameRequired && findDisplayNameError(parentName) !== null;
  const pendingDecision = answer.isPending ? answer.variables.decision : null;

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'link_expired', 'link_used', 'link_revoked', 'link_invalid')) onLinkUnusable();
  }

  function submitDecision(decision: ConsentAnswer['decision']): void {
    answer.mutate({ decision, isAdultConfirmed, parentName, language }, { onError: handleError });
  }

  function handleApprove(): void {
    setIsSubmitted(true);
    if (isAdultConfirmed && !isNameInvalid) submitDecision('approved');
  }

  if (answer.isSuccess) {
    const { decision } = answer.variables;
    return (
      <ConsentLinkOutcome
        title={t(`result.${decision}.title`, { name })}
        message={t(`result.${decision}.body`, { name })}
        artwork={decision === 'approved' ? artworks.mail : artworks.emptyPermission}
        language={language}
        mayHaveParentAccount={decision === 'approved'}
      />
    );
  }

  return (
    <>
      <ConsentDetails link={link} />
      <Column>
        {link.isNameRequired && (
          <TextField
            label={t('approval.nameLabel', { name })}
            hint={t('approval.nameHint')}
            error={isSubmitted && isNameInvalid ? t('errors.parent_name_invalid') : null}
            value={parentName}
            onChangeText={setParentName}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        <Checkbox label={t('approval.confirmation')} isChecked={isAdultConfirmed} onChange={setIsAdultConfirmed} />
        {isSubmitted && !isAdultConfirmed && <Notice kind="error" message={t('errors.adult_confirmation_required')} />}
        {answer.isError && <Notice kind="error" message={getErrorMessage(answer.error)} />}
      </Column>
      {/* Not a pinned footer: the parent passes the details and the confirmation before reaching the decision. */}
      <Column>
        <Button
          label={t('approval.approve')}
          loading={pendingDecision === 'approved'}
          disabled={pendingDecision === 'declined'}
          onPress={handleApprove}
        />
        <Button
          variant="secondary"
          label={t('approval.decline')}
          loading={pendingDecision === 'declined'}
          disabled={pendingDecision === 'approved'}
          onPress={() => submitDecision('declined')}
        />
      </Column>
    </>
  );
}
