import { LanguageOverride } from '../i18n/language-override';
import { HelpButton } from '../ui/help-button';
import { useOverlayStore } from '../ui/overlay-store';

export function RootHelpButton() {
  const screenLanguage = useOverlayStore((state) => state.screenLanguage);
  if (screenLanguage === undefined) return <HelpButton />;
  return (
    <LanguageOverride language={screenLanguage}>
      <HelpButton />
    </LanguageOverride>
  );
}
