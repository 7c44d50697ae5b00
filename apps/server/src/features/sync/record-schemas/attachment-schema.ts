import {
  ATTACHMENT_MAX_BYTE_COUNT,
  countFreeAttachmentSlots,
  PHOTO_CAPTION_MAX_GRAPHEME_COUNT,
  VOICE_CLIP_MAX_DURATION_MS,
  WAVEFORM_BAR_COUNT,
  WAVEFORM_MAX_LEVEL,
  type Attachment,
  type DrawingAttachment,
  type PhotoAttachment,
  type VoiceAttachment,
} from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema, uuidSchema } from '../../../http/schemas.ts';

const MAX_ATTACHMENT_COUNT = 6;

const fileSchemas = {
  id: uuidSchema,
  byteCount: Joi.number().integer().min(1).max(ATTACHMENT_MAX_BYTE_COUNT),
  sha256: Joi.string().hex().length(64),
};

const photoSchema = Joi.object<PhotoAttachment, true>({
  kind: Joi.string().valid('photo'),
  ...fileSchemas,
  width: Joi.number().integer().min(1),
  height: Joi.number().integer().min(1),
  caption: createTextSchema(PHOTO_CAPTION_MAX_GRAPHEME_COUNT).allow(''),
});

const drawingSchema = Joi.object<DrawingAttachment, true>({ kind: Joi.string().valid('drawing'), ...fileSchemas });

const voiceSchema = Joi.object<VoiceAttachment, true>({
  kind: Joi.string().valid('voice'),
  ...fileSchemas,
  durationMs: Joi.number().integer().min(1).max(VOICE_CLIP_MAX_DURATION_MS),
  waveform: Joi.array().length(WAVEFORM_BAR_COUNT).items(Joi.number().integer().min(0).max(WAVEFORM_MAX_LEVEL)),
});

export const attachmentListSchema = Joi.array()
  .max(MAX_ATTACHMENT_COUNT)
  .items(photoSchema.optional(), drawingSchema.optional(), voiceSchema.optional())
  .custom((attachments: Attachment[], helpers) => {
    const isWithinLimits = attachments.every(({ kind }) => countFreeAttachmentSlots(attachments, kind) >= 0);
    return isWithinLimits ? attachments : helpers.error('any.invalid');
  });
