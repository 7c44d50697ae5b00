import type { UseQueryResult } from '@tanstack/react-query';
import { NATIVE_NAME_BY_LANGUAGE, type ConsentLinkPreview, type Language } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../data/values/use-locale';
import { LanguageOverride } from '../../i18n/language-override';
import { artworks } from '../../ui/artworks';
import { Chip } from '../../ui/chip';
import { OptionSheet } from '../../ui/option-sheet';
import { Screen } from '../../ui/screen';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { MissingListView } from '../contacts/list-states';
import { ConsentAnswerForm } from './consent-answer-form';
import { ConsentLinkOutcome } from './consent-link-outcome';
import { useConsentLinkPreview } from './use-consent-link';

function LanguageButton({ language, onChange }: { language: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation('consent-message');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip icon={TranslateIcon} label={NATIVE_NAME_BY_LANGUAGE[language]} onPress={() => setIsSheetVisible(true)} />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('approval.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onChange}
      />
    </>
  );
}

interface LinkContentProps {
  token: string;
  query: UseQueryResult<ConsentLinkPreview>;
  language: Language;
}

function LinkContent({ token, query, language }: LinkContentProps) {
  const { t } = useTranslation(['consent-message', 'consent']);
  const link = query.data;
  if (link === undefined) return <MissingListView query={query} errorTitle={t('consent:link.loadFailed')} />;
  if (link.errorCode === null) {
    return (
      <ConsentAnswerForm token={token} link={link} language={language} onLinkUnusable={() => void query.refetch()} />
    );
  }
  const isUsed = link.errorCode === 'link_used';
  return (
    <ConsentLinkOutcome
      title={t(`linkErrors.${link.errorCode}.title`)}
      message={t(`linkErrors.${link.errorCode}.body`)}
      artwork={isUsed ? artworks.mail : artworks.emptyError}
      language={language}
      mayHaveParentAccount={isUsed}
    />
  );
}

/** Where a parent answers a request, in their own language, whoever is signed in on the phone. */
export function ConsentLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useConsentLinkPreview(token);
  const [appLanguage] = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null);
  const language = selectedLanguage ?? query.data?.language ?? appLanguage;
  return (
    <LanguageOverride language={language}>
      <Screen navigation="close" headerLeading={<LanguageButton language={language} onChange={setSelectedLanguage} />}>
        <LinkContent key={token} token={token} query={query} language={language} />
      </Screen>
    </LanguageOverride>
  );
}
