import { getPlainText } from '@wellness/domain';
import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { TextInput, type TextInputRef } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { getRulingStyle } from '../journal/paper-ruling';
import { applyPlainText } from './apply-plain-text';
import { removeNullCharacters } from './normalize-rich-text';
import { getTextPadding } from './page-css';
import type { TextAreaProps } from './rich-text-area';

/** The phone's own text input, for keyboards and screen readers that work badly in a web view. The screen scrolls it. */
export function PlainTextArea({ ref, entry: { body, paper, font }, autoFocus, onChange }: TextAreaProps) {
  const { t } = useTranslation('journal-editor');
  const { fontScale } = useTheme();
  const inputRef = useRef<TextInputRef>(null);
  const text = getPlainText(body);
  const changeText = (nextText: string) => onChange(applyPlainText(body, removeNullCharacters(nextText)));

  useImperativeHandle(ref, () => ({
    runCommand: () => undefined,
    insertText: (phrase) => changeText(/\S$/.test(text) ? `${text} ${phrase}` : text + phrase),
    blur: () => inputRef.current?.blur(),
    waitForChanges: () => Promise.resolve(),
  }));

  return (
    <View style={[styles.fill, getRulingStyle(paper, HANDWRITING_LINE_HEIGHT * fontScale)]}>
      <TextInput
        ref={inputRef}
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        label={t('textLabel')}
        placeholder={t('placeholder')}
        handwritingFont={font}
        value={text}
        onChangeText={changeText}
        style={[styles.fill, getTextPadding(paper, font, fontScale)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
