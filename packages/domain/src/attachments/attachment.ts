import { MINUTE_MS } from '../time/index.ts';

export const ATTACHMENT_MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const ATTACHMENT_QUOTA_BYTE_COUNT = 1024 * 1024 * 1024;

export const PHOTO_MAX_EDGE_LENGTH = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_CAPTION_MAX_GRAPHEME_COUNT = 120;

export const VOICE_CLIP_MAX_DURATION_MS = 3 * MINUTE_MS;

/** A file never changes: an edited drawing is a new file with a new id. */
export interface AttachmentFile {
  id: string;
  byteCount: number;
  /** Of the unencrypted bytes, in lower-case hexadecimal. */
  sha256: string;
}

export interface PhotoSize {
  width: number;
  height: number;
}

/** The file is a JPEG image. */
export interface PhotoAttachment extends AttachmentFile, PhotoSize {
  kind: 'photo';
  caption: string;
}

/** The file is the result of encodeDrawing. */
export interface DrawingAttachment extends AttachmentFile {
  kind: 'drawing';
}

/** The file is audio in an MP4 container. */
export interface VoiceAttachment extends AttachmentFile {
  kind: 'voice';
  durationMs: number;
  /** The result of summarizeWaveform. */
  waveform: number[];
}

export type Attachment = PhotoAttachment | DrawingAttachment | VoiceAttachment;
export type AttachmentKind = Attachment['kind'];

export const MAX_ATTACHMENT_COUNT_BY_KIND: Record<AttachmentKind, number> = { photo: 4, drawing: 1, voice: 1 };

/** Returns how many more attachments of kind an entry takes. The result is negative past the limit. */
export function countFreeAttachmentSlots(attachments: readonly Attachment[], kind: AttachmentKind): number {
  return MAX_ATTACHMENT_COUNT_BY_KIND[kind] - attachments.filter((attachment) => attachment.kind === kind).length;
}
