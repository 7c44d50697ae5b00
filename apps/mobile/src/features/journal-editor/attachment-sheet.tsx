import { PHOTO_CAPTION_MAX_GRAPHEME_COUNT, type Attachment, type HandwritingFont } from '@wellness/domain';
import { ScribbleLoopIcon } from 'phosphor-react-native/src/icons/ScribbleLoop';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { paperColors } from '../../ui/colors';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { radii, spacing } from '../../ui/tokens';
import { DrawingImage } from '../attachments/drawing-image';
import { PhotoImage } from '../attachments/photo-image';
import { VoiceClipPlayer } from '../attachments/voice-clip-player';
import { addAttachment } from './attach-media';
import type { EditorSession } from './editor-session';
import { removeNullCharacters } from './normalize-rich-text';
import type { EditorTools } from './use-editor-tools';

const PICTURE_WINDOW_FRACTION = 0.3;

interface AttachmentSheetProps {
  session: EditorSession;
  tools: EditorTools;
  attachment: Attachment;
  font: HandwritingFont;
}

/** Shows one attachment of the draft, to caption, edit, play or remove. */
export function AttachmentSheet({ session, tools, attachment, font }: AttachmentSheetProps) {
  const { t } = useTranslation('journal-editor');
  const { colors } = useTheme();
  const pictureStyle = [styles.picture, { height: useWindowDimensions().height * PICTURE_WINDOW_FRACTION }];
  const { owner } = session;
  const { kind } = attachment;

  function changeCaption(text: string): void {
    const caption = removeNullCharacters(text);
    session.updateAttachments((attachments) =>
      attachments.map((other) => (other.id === attachment.id ? { ...other, caption } : other)),
    );
  }

  function removeAttachment(): void {
    session.updateAttachments((attachments) => attachments.filter(({ id }) => id !== attachment.id));
    session.setProblem(null);
    tools.closeSheet();
    const action = { label: t('commands.undo'), onPress: () => addAttachment(session, attachment) };
    showToast({ kind: 'info', message: t(`attachments.${kind}.removed`), action });
  }

  return (
    <Sheet
      isVisible
      onClose={tools.closeSheet}
      title={t(`attachments.${kind}.title`)}
      message={kind === 'voice' ? t('attachments.voice.message') : undefined}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('attachments.remove')} onPress={removeAttachment} />
          {kind === 'drawing' ? (
            <Button icon={ScribbleLoopIcon} label={t('attachments.edit')} onPress={() => void tools.startDrawing()} />
          ) : (
            <Button label={t('attachments.keep')} onPress={tools.closeSheet} />
          )}
        </ButtonRow>
      }
    >
      {kind === 'photo' && !tools.isKeyboardVisible && (
        <View style={pictureStyle}>
          <PhotoImage owner={owner} photo={attachment} />
        </View>
      )}
      {kind === 'photo' && (
        <TextField
          label={t('attachments.photo.caption')}
          placeholder={t('attachments.photo.captionPlaceholder')}
          value={attachment.caption}
          onChangeText={changeCaption}
          maxGraphemeCount={PHOTO_CAPTION_MAX_GRAPHEME_COUNT}
          handwritingFont={font}
          onSubmitEditing={tools.closeSheet}
        />
      )}
      {kind === 'drawing' && (
        <View style={[pictureStyle, styles.drawing, { borderColor: colors.divider }]}>
          <DrawingImage owner={owner} drawing={attachment} isCompact />
        </View>
      )}
      {kind === 'voice' && <VoiceClipPlayer owner={owner} clip={attachment} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: radii.md },
  drawing: { padding: spacing.md, borderWidth: 1.5, backgroundColor: paperColors.dotted },
});
