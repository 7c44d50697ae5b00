import type { Language } from '@wellness/domain';
import { useEffect, type ReactNode } from 'react';
import { useOverlayStore } from '../ui/overlay-store';
import { useIsScreenVisible } from '../ui/screen-visibility';
import { LanguageOverride } from './language-override';

/** A LanguageOverride for a whole screen. The root help button, and the help screens that it opens, follow it. */
export function ScreenLanguage({ language, children }: { language: Language; children: ReactNode }) {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    useOverlayStore.setState({ screenLanguage: language });
    return () => useOverlayStore.setState({ screenLanguage: undefined });
  }, [isVisible, language]);

  return <LanguageOverride language={language}>{children}</LanguageOverride>;
}
