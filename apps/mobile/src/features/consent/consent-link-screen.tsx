import type { UseQueryResult } from '@tanstack/react-query';
import type { ConsentLinkPreview } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScreenLanguage } from '../../i18n/screen-language';
import { artworks } from '../../ui/artworks';
import { MissingListView } from '../contacts/list-states';
import { useLinkLanguage, type LanguageChoice } from '../invites/use-link-language';
import { ConsentAnswerForm } from './consent-answer-form';
import { ConsentDetailsSkeleton } from './consent-details';
import { ConsentLinkFrame } from './consent-link-frame';
import { ConsentLinkOutcome } from './consent-link-outcome';
import { useConsentLinkPreview } from './use-consent-link';

interface LinkContentProps extends LanguageChoice {
  token: string;
  query: UseQueryResult<ConsentLinkPreview>;
}

function LinkContent({ token, query, ...languageChoice }: LinkContentProps) {
  const { t } = useTranslation(['consent-message', 'consent']);
  if (query.isPending) {
    return (
      <ConsentLinkFrame {...languageChoice}>
        <ConsentDetailsSkeleton />
      </ConsentLinkFrame>
    );
  }
  const link = query.data;
  if (link?.errorCode === null) {
    return (
      <ConsentAnswerForm {...languageChoice} token={token} link={link} onLinkUnusable={() => void query.refetch()} />
    );
  }
  const isUsed = link?.errorCode === 'link_used';
  return (
    <ConsentLinkFrame {...languageChoice}>
      {link === undefined ? (
        <MissingListView isFullScreen query={query} errorTitle={t('consent:link.loadFailed')} />
      ) : (
        <ConsentLinkOutcome
          title={t(`linkErrors.${link.errorCode}.title`)}
          message={t(`linkErrors.${link.errorCode}.body`)}
          artwork={isUsed ? artworks.mail : artworks.emptyError}
          language={languageChoice.language}
          mayHaveParentAccount={isUsed}
        />
      )}
    </ConsentLinkFrame>
  );
}

/** Where a parent answers a request, in their own language, whoever is signed in on the phone. */
export function ConsentLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useConsentLinkPreview(token);
  const languageChoice = useLinkLanguage(query.data?.language);
  return (
    <ScreenLanguage language={languageChoice.language}>
      <LinkContent key={token} token={token} query={query} {...languageChoice} />
    </ScreenLanguage>
  );
}
