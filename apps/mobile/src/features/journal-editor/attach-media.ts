import { countFreeAttachmentSlots, encodeDrawing, type Attachment } from '@wellness/domain';
import type { Bytes, PhotoPicker } from '../../ports/attachments-ports';
import { storeAttachmentFile } from '../attachments/attachment-files';
import type { RecordedClip } from '../attachments/voice-capture';
import type { EditorSession } from './editor-session';

const storeFile = ({ dependencies, owner }: EditorSession, bytes: Bytes) =>
  storeAttachmentFile(dependencies, owner.id, bytes);

/** Does nothing when the page has no room for attachment's kind. */
export function addAttachment(session: EditorSession, attachment: Attachment): void {
  session.updateAttachments((attachments) =>
    countFreeAttachmentSlots(attachments, attachment.kind) > 0 ? [...attachments, attachment] : attachments,
  );
}

async function attachPhoto(session: EditorSession, photoPicker: PhotoPicker, uri: string): Promise<void> {
  const { attachments } = session.store.getState().draft.entry;
  if (countFreeAttachmentSlots(attachments, 'photo') <= 0) return session.setProblem('photoLimit');
  const photo = await photoPicker.preparePhoto(uri).catch(() => null);
  if (photo === null) return session.setProblem('photoUnreadable');
  const { bytes, width, height } = photo;
  addAttachment(session, { kind: 'photo', ...(await storeFile(session, bytes)), width, height, caption: '' });
}

/** Attaches as many of uris as are readable and fit. */
export function attachPhotos(session: EditorSession, photoPicker: PhotoPicker, uris: string[]): Promise<void> {
  return session.runTask('attachmentDiskFull', async () => {
    try {
      // One at a time, because a decoded photo takes about 12 MB of memory.
      for (const uri of uris) await attachPhoto(session, photoPicker, uri);
    } finally {
      uris.forEach((uri) => photoPicker.releasePhoto(uri));
    }
  });
}

/** Replaces the page's drawing with the strokes on the canvas. After a failure they stay in the draft. */
export function attachDrawing(session: EditorSession): Promise<void> {
  return session.runTask('attachmentDiskFull', async () => {
    const strokes = session.store.getState().draft.canvasStrokes;
    if (strokes === null) return;
    const drawings: Attachment[] =
      strokes.length === 0 ? [] : [{ kind: 'drawing', ...(await storeFile(session, encodeDrawing(strokes))) }];
    session.updateAttachments((attachments) => [...attachments.filter(({ kind }) => kind !== 'drawing'), ...drawings]);
    session.updateDraft({ canvasStrokes: null });
  });
}

async function storeVoiceClip(session: EditorSession, clip: RecordedClip): Promise<void> {
  const { bytes, durationMs, waveform } = clip;
  const file = await storeFile(session, bytes).catch(() => null);
  // Unlike a photo, a recording cannot be picked again.
  session.setUnstoredClip(file === null ? clip : null);
  if (file !== null) addAttachment(session, { kind: 'voice', ...file, durationMs, waveform });
}

export function attachVoiceClip(session: EditorSession, pendingClip: Promise<RecordedClip>): Promise<void> {
  const settledClip = pendingClip.catch(() => null);
  return session.runTask('recordingFailed', async () => {
    const clip = await settledClip;
    if (clip === null || clip.bytes.length === 0) session.setProblem('recordingFailed');
    else await storeVoiceClip(session, clip);
  });
}

/** Does nothing unless a recording is waiting for disk space. */
export async function retryUnstoredClip(session: EditorSession): Promise<void> {
  const { unstoredClip } = session.store.getState();
  if (unstoredClip !== null) await session.runTask('recordingFailed', () => storeVoiceClip(session, unstoredClip));
}
