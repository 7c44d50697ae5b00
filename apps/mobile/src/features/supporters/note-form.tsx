import {
  appendNoteOpening,
  findSupporterNoteError,
  NOTE_MAX_GRAPHEME_COUNT,
  SUPPORTER_NOTE_OPENINGS,
} from '@wellness/domain';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { paperColors } from '../../ui/colors';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { GraphemeCounter } from '../../ui/grapheme-counter';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { getLinkErrorCode } from '../invites/use-link-error-message';
import { PaperBackground } from '../journal/paper-background';

interface NoteFormProps {
  inviterName: string;
  languageButton: ReactNode;
  isSending: boolean;
  sendError: Error | null;
  onSend: (text: string) => void;
}

export function NoteForm({ inviterName: name, languageButton, isSending, sendError, onSend }: NoteFormProps) {
  const { t } = useTranslation(['invite-message', 'supporters', 'invites']);
  const getErrorMessage = useErrorMessage();
  const { clipboard } = useServices();
  const minLineCount = useIsWindowShort() ? 5.5 : 7;
  const [text, setText] = useState('');
  const [shouldShowError, setShouldShowError] = useState(false);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const textErrorCode = findSupporterNoteError(text);
  const linkErrorCode = getLinkErrorCode(sendError);
  const hasText = text.trim() !== '';
  const requestExit = hasText ? () => setIsConfirmingExit(true) : navigateBack;

  function submitForm() {
    setShouldShowError(true);
    if (textErrorCode === null) onSend(text);
  }

  async function copyNote() {
    if ((await clipboard.copyText(text)) === 'copied') showToast({ message: t('invites:link.copied') });
    else showToast({ kind: 'error', message: t('invites:link.copyFailed') });
  }

  function renderFooter() {
    if (linkErrorCode !== null) {
      const message = t('note.linkUnusable', { title: t(`linkErrors.${linkErrorCode}.title`) });
      return (
        <>
          <Notice kind="error" title={t('note.notSent')} message={message} />
          <Button icon={CopyIcon} label={t('note.copy')} onPress={() => void copyNote()} />
        </>
      );
    }
    return (
      <>
        {shouldShowError && textErrorCode && <Notice kind="error" message={t(`errors.${textErrorCode}`)} />}
        {sendError && !textErrorCode && (
          <Notice kind="error" title={t('note.notSent')} message={getErrorMessage(sendError)} />
        )}
        <Button icon={PaperPlaneTiltIcon} label={t('note.send')} loading={isSending} onPress={submitForm} />
      </>
    );
  }

  return (
    <>
      <Screen
        navigation="close"
        onBack={requestExit}
        headerLeading={languageButton}
        colorScheme="light"
        backgroundColor={paperColors.kraft}
        backdrop={<PaperBackground paper="kraft" />}
        footer={renderFooter()}
      >
        <Column>
          <Text role="heading" variant="display">
            {t('note.title', { name })}
          </Text>
          <Text>{t('note.body', { name })}</Text>
        </Column>
        <StickyNote seed="note-form" variant="paper" style={styles.note}>
          <TextInput
            multiline
            handwritingFont="neat"
            label={t('note.label')}
            placeholder={t('note.placeholder')}
            placeholderTextColor={paperColors.textSecondary}
            value={text}
            onChangeText={setText}
            style={{ minHeight: minLineCount * HANDWRITING_LINE_HEIGHT }}
          />
          <GraphemeCounter text={text} limit={NOTE_MAX_GRAPHEME_COUNT} color={paperColors.textSecondary} />
        </StickyNote>
        {sendError === null && (
          <Column gap="xs">
            <Text variant="label">{t('note.openingsTitle')}</Text>
            <Row wrap>
              {SUPPORTER_NOTE_OPENINGS.map((opening) => (
                <Chip
                  key={opening}
                  label={t(`note.openings.${opening}.label`)}
                  onPress={() => setText(appendNoteOpening(text, t(`note.openings.${opening}.text`)))}
                />
              ))}
            </Row>
          </Column>
        )}
      </Screen>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingExit}
        onClose={() => setIsConfirmingExit(false)}
        title={t('supporters:discard.title')}
        message={t('supporters:discard.message')}
        confirmLabel={t('supporters:discard.confirm')}
        cancelLabel={t('supporters:discard.cancel')}
        onConfirm={navigateBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: spacing.xl,
    marginHorizontal: spacing.md,
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
    transform: [{ rotate: '-1.5deg' }],
  },
});
