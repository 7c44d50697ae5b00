import type { ConsentAnswer, OpenConsentLink } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { LanguageChoice } from '../invites/use-link-language';
import { ApprovalSheet } from './approval-sheet';
import { ConsentDetails } from './consent-details';
import { ConsentLinkFrame } from './consent-link-frame';
import { ConsentLinkOutcome } from './consent-link-outcome';
import { useAnswerConsentLink } from './use-consent-link';

interface ConsentAnswerFormProps extends LanguageChoice {
  token: string;
  link: OpenConsentLink;
  onLinkUnusable: () => void;
}

export function ConsentAnswerForm({ token, link, onLinkUnusable, ...languageChoice }: ConsentAnswerFormProps) {
  const { t } = useTranslation('consent-message');
  const getErrorMessage = useErrorMessage();
  const answer = useAnswerConsentLink(token, link.region);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { language } = languageChoice;
  const requestError = answer.error && getErrorMessage(answer.error);

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'link_expired', 'link_used', 'link_revoked', 'link_invalid')) onLinkUnusable();
  }

  function submitAnswer(fields: Omit<ConsentAnswer, 'language'>): void {
    answer.mutate({ ...fields, language }, { onError: handleError });
  }

  if (answer.isSuccess) {
    const { decision } = answer.variables;
    return (
      <ConsentLinkFrame {...languageChoice}>
        <ConsentLinkOutcome
          title={t(`result.${decision}.title`, { name: link.childName })}
          message={t(`result.${decision}.body`, { name: link.childName })}
          artwork={decision === 'approved' ? artworks.mail : artworks.emptyPermission}
          language={language}
          mayHaveParentAccount={decision === 'approved'}
        />
      </ConsentLinkFrame>
    );
  }

  return (
    <ConsentLinkFrame
      {...languageChoice}
      footer={
        <>
          {requestError !== null && !isSheetVisible && <Notice kind="error" message={requestError} />}
          <Button label={t('approval.approve')} disabled={answer.isPending} onPress={() => setIsSheetVisible(true)} />
          <Button
            variant="secondary"
            label={t('approval.decline')}
            loading={answer.isPending && !isSheetVisible}
            onPress={() => submitAnswer({ decision: 'declined', isAdultConfirmed: false, parentName: '' })}
          />
        </>
      }
    >
      <ConsentDetails childName={link.childName} />
      <ApprovalSheet
        link={link}
        isVisible={isSheetVisible}
        isSending={answer.isPending}
        requestError={requestError}
        onClose={() => setIsSheetVisible(false)}
        onApprove={(parentName) => submitAnswer({ decision: 'approved', isAdultConfirmed: true, parentName })}
      />
    </ConsentLinkFrame>
  );
}
