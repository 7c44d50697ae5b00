import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { TextboxIcon } from 'phosphor-react-native/src/icons/Textbox';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDeviceValue } from '../../data/values/use-stored-value';
import { defineValue } from '../../data/values/value-store';
import { List, ListRow } from '../../ui/list-row';
import { SheetHandle } from '../../ui/sheet-handle';
import { Switch } from '../../ui/switch';
import { useTheme } from '../../ui/theme';
import { layout, radii, shadows, spacing } from '../../ui/tokens';
import { useSheetMotion } from '../../ui/use-sheet-motion';
import type { EditorSession } from './editor-session';
import { FontPicker, PaperPicker } from './page-style-pickers';
import type { EditorTools } from './use-editor-tools';

/** The height of the header, three lines of text and the toolbar, at font scale 1. */
const PAGE_PREVIEW_HEIGHT = 336;

const HANDLE_HEIGHT = 28;

/** It belongs to the phone rather than the account, because the keyboard does. */
export const IS_PLAIN_EDITOR_ENABLED = defineValue('isPlainEditorEnabled', false);

interface PageOptionsPanelProps {
  session: EditorSession;
  tools: EditorTools;
  onClose: () => void;
}

/** Takes the keyboard's place, so the page above shows each choice at once. */
export function PageOptionsPanel({ session, tools, onClose }: PageOptionsPanelProps) {
  const { t } = useTranslation('journal-editor');
  const { colors, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const maxHeight = Math.max(windowHeight / 2, windowHeight - PAGE_PREVIEW_HEIGHT * fontScale);
  const [isPlain, setIsPlain] = useDeviceValue(IS_PLAIN_EDITOR_ENABLED);
  const { entry, baseVersion } = useStore(session.store, (state) => state.draft);
  const { slideStyle, dragGesture } = useSheetMotion(onClose);

  return (
    <Animated.View style={[styles.panel, { maxHeight, backgroundColor: colors.surface }, slideStyle]}>
      <SheetHandle dragGesture={dragGesture} height={HANDLE_HEIGHT} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
        <PaperPicker value={entry.paper} onChange={(paper) => session.updateEntry({ paper })} />
        <FontPicker value={entry.font} onChange={(font) => session.updateEntry({ font })} />
        <List>
          <Switch
            icon={TextboxIcon}
            tint="breathing"
            label={t('plainEditor.label')}
            description={t('plainEditor.description')}
            value={isPlain}
            onChange={setIsPlain}
          />
          {!tools.dictation.isAvailable && (
            <ListRow
              icon={MicrophoneSlashIcon}
              tint="study"
              title={t('microphoneProblems.denied.title')}
              onPress={() => tools.openSheet({ name: 'microphoneDenied' })}
            />
          )}
          <ListRow
            icon={TrashIcon}
            tint="cbt"
            title={t(baseVersion === null ? 'discard.page.action' : 'discard.changes.action')}
            onPress={() => tools.openSheet({ name: 'discard' })}
          />
        </List>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.overlay,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.lg, paddingHorizontal: layout.screenPadding },
});
