import { useQueries } from '@tanstack/react-query';
import { getPlainText, type JournalEntry, type RichText, type Script } from '@wellness/domain';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services-context';
import type { EditorCommandState, RichTextHandle } from '../../ports/journal-editor-ports';
import { getFontAssetId } from '../../ui/font-assets';
import { getHandwritingStyle, listScripts } from '../../ui/handwriting';
import { useTheme } from '../../ui/theme';
import { normalizeRichText } from './normalize-rich-text';
import { createFontFaceCss, createPageCss } from './page-css';

export interface TextAreaProps {
  ref: Ref<RichTextHandle>;
  entry: JournalEntry;
  autoFocus: boolean;
  onChange: (body: RichText) => void;
  onCommandStateChange: (state: EditorCommandState) => void;
}

/** Together the fonts are several megabytes, so only the scripts of the text and of the app's language are loaded. */
function useFontStyleSheets({ body, font }: JournalEntry): Record<string, string> {
  const { loadAssetUrl } = useServices();
  const scripts = [...new Set<Script>(['latin', useTheme().script, ...listScripts(getPlainText(body))])];
  const results = useQueries({
    queries: scripts.map((script) => ({
      queryKey: ['editor-font', script, font],
      queryFn: async () => {
        const { fontFamily } = getHandwritingStyle(script, font, 1);
        return createFontFaceCss(script, font, await loadAssetUrl(getFontAssetId(fontFamily)));
      },
      staleTime: Infinity,
    })),
  });
  return Object.fromEntries(results.flatMap(({ data }, index) => (data ? [[`font-${scripts[index]}`, data]] : [])));
}

export function RichTextArea({ entry, onChange, ...editorProps }: TextAreaProps) {
  const { t } = useTranslation('journal-editor');
  const { RichTextEditor } = useServices();
  const { fontScale } = useTheme();
  const fontStyleSheets = useFontStyleSheets(entry);
  const [terminationCount, setTerminationCount] = useState(0);
  return (
    <View style={styles.area}>
      <RichTextEditor
        key={terminationCount}
        {...editorProps}
        initialContent={entry.body}
        label={t('textLabel')}
        placeholder={t('placeholder')}
        styleSheets={{ ...fontStyleSheets, page: createPageCss(entry.paper, entry.font, fontScale) }}
        onChange={(root) => onChange(normalizeRichText(root))}
        onTerminate={() => setTerminationCount((count) => count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 64 },
});
