import { useMutation } from '@tanstack/react-query';
import type { Region } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { ScreenLanguage } from '../../i18n/screen-language';
import { artworks } from '../../ui/artworks';
import { LanguageButton } from '../account/language-button';
import { LinkOutcomeScreen, UnavailableLinkScreen } from '../invites/link-status-screens';
import { useInvitePreview } from '../invites/use-invites';
import { useLinkLanguage, type LanguageChoice } from '../invites/use-link-language';
import { NoteForm } from './note-form';
import { NoteSkeleton } from './note-skeleton';

interface NoteSubmissionProps extends LanguageChoice {
  token: string;
  region: Region;
  inviterName: string;
}

function NoteSubmission({ token, region, inviterName, language, onLanguageChange }: NoteSubmissionProps) {
  const { t } = useTranslation('invite-message');
  const { getPublicApiClient } = useServices();
  const submission = useMutation({
    mutationFn: (text: string) =>
      getPublicApiClient(region).request('POST /v1/note-links/:token', { params: { token }, body: { text } }),
  });

  if (submission.isSuccess) {
    return (
      <LinkOutcomeScreen
        kind="empty"
        artwork={artworks.mail}
        title={t('note.sentTitle')}
        message={t('note.sentBody', { name: inviterName })}
      />
    );
  }
  return (
    <NoteForm
      inviterName={inviterName}
      languageButton={<LanguageButton label={t('language')} value={language} onChange={onLanguageChange} />}
      isSending={submission.isPending}
      sendError={submission.error}
      onSend={submission.mutate}
    />
  );
}

/** Where a supporter writes, in their own language and without an account. */
export function NoteLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useInvitePreview('note', token, (apiClient) =>
    apiClient.request('GET /v1/note-links/:token', { params: { token } }),
  );
  const preview = query.data;
  const languageChoice = useLinkLanguage(preview?.language);
  return (
    <ScreenLanguage language={languageChoice.language}>
      {preview?.errorCode === null ? (
        <NoteSubmission key={token} {...preview} token={token} {...languageChoice} />
      ) : (
        <UnavailableLinkScreen query={query} skeleton={<NoteSkeleton />} />
      )}
    </ScreenLanguage>
  );
}
