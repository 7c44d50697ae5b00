import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { HighlighterIcon } from 'phosphor-react-native/src/icons/Highlighter';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TextBIcon } from 'phosphor-react-native/src/icons/TextB';
import { TextItalicIcon } from 'phosphor-react-native/src/icons/TextItalic';
import { TextUnderlineIcon } from 'phosphor-react-native/src/icons/TextUnderline';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { EditorCommand, EditorCommandState } from '../../ports/journal-editor-ports';
import { artworkColors } from '../../ui/colors';
import type { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ThemeOverride } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { countFittingToolbarItems, Toolbar, ToolbarButton } from '../attachments/toolbar';
import type { EditorTools } from './use-editor-tools';

const COMMANDS: { command: EditorCommand; icon: Icon }[] = [
  { command: 'bold', icon: TextBIcon },
  { command: 'italic', icon: TextItalicIcon },
  { command: 'underline', icon: TextUnderlineIcon },
  { command: 'highlight', icon: HighlighterIcon },
  { command: 'bulletList', icon: ListBulletsIcon },
  { command: 'orderedList', icon: ListNumbersIcon },
  { command: 'undo', icon: ArrowUUpLeftIcon },
  { command: 'redo', icon: ArrowUUpRightIcon },
];

const TOOLBAR_MARGIN = spacing.md;
/** The main toolbar always has its tools, and then as many of the first COMMANDS as fit. */
const TOOL_COUNT = 6;
const MAX_MAIN_COMMAND_COUNT = 2;
/** Undo and Redo, the last of COMMANDS. */
const HISTORY_COMMAND_COUNT = 2;

interface EditorToolbarsProps {
  tools: EditorTools;
  /** Null when the text cannot be formatted. */
  commandState: EditorCommandState | null;
  areOptionsOpen: boolean;
  onToggleOptions: () => void;
}

export function EditorToolbars({ tools, commandState, areOptionsOpen, onToggleOptions }: EditorToolbarsProps) {
  const { t } = useTranslation('journal-editor');
  const [isExpanded, setIsExpanded] = useState(false);
  const itemCount = countFittingToolbarItems(useWindowDimensions().width - 2 * TOOLBAR_MARGIN);
  const mainCommandCount = clamp(itemCount - TOOL_COUNT, 0, MAX_MAIN_COMMAND_COUNT);
  const isFormattingOpen = isExpanded && commandState !== null;
  // When the formatting toolbar has no room for Undo and Redo, they replace the two microphone tools.
  const isHistoryInMainToolbar = isFormattingOpen && COMMANDS.length - mainCommandCount > itemCount;
  const formattingEndIndex = COMMANDS.length - (isHistoryInMainToolbar ? HISTORY_COMMAND_COUNT : 0);

  const commandButtons =
    commandState &&
    COMMANDS.map(({ command, icon }) => {
      const isOn = commandState[command] ?? false;
      const isHistoryCommand = command === 'undo' || command === 'redo';
      return (
        <ToolbarButton
          key={command}
          icon={icon}
          label={t(`commands.${command}`)}
          onPress={() => tools.runCommand(command)}
          {...(isHistoryCommand ? { disabled: !isOn } : { role: 'checkbox', 'aria-checked': isOn, isSelected: isOn })}
        />
      );
    });

  return (
    <Column style={styles.toolbars}>
      {isFormattingOpen && (
        <Toolbar label={t('toolbar.formatting')} color="surface">
          {commandButtons?.slice(mainCommandCount, formattingEndIndex)}
        </Toolbar>
      )}
      <ThemeOverride colorScheme="dark">
        <Toolbar label={t('toolbar.label')} color={artworkColors.darkGreen}>
          {commandButtons?.slice(0, mainCommandCount)}
          {commandButtons && (
            <ToolbarButton
              icon={TextAaIcon}
              label={t('toolbar.formatting')}
              aria-expanded={isExpanded}
              isSelected={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <ToolbarButton icon={ScribbleLoopIcon} label={t('toolbar.draw')} onPress={() => void tools.startDrawing()} />
          <ToolbarButton icon={ImageIcon} label={t('toolbar.photo')} onPress={tools.startPhotoPick} />
          {commandButtons?.slice(formattingEndIndex)}
          {tools.dictation.isAvailable && !isHistoryInMainToolbar && (
            <>
              <ToolbarButton icon={WaveformIcon} label={t('toolbar.voice')} onPress={tools.startVoiceClip} />
              <ToolbarButton icon={MicrophoneIcon} label={t('toolbar.dictate')} onPress={tools.startDictation} />
            </>
          )}
          <ToolbarButton
            icon={FileTextIcon}
            label={t('toolbar.options')}
            aria-expanded={areOptionsOpen}
            isSelected={areOptionsOpen}
            onPress={onToggleOptions}
          />
        </Toolbar>
      </ThemeOverride>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbars: { paddingHorizontal: TOOLBAR_MARGIN, paddingBottom: spacing.md },
});
