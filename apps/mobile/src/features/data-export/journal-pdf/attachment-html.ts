import type { Attachment, HandwritingFont, PhotoAttachment, VoiceAttachment } from '@wellness/domain';
import type { Bytes } from '../../../ports/attachments-ports';
import { getSeededRotation } from '../../../ui/seeded-style';
import { formatDuration } from '../../attachments/format-duration';
import { encodePhotoUrl } from '../../attachments/photo-url';
import { renderDrawingSvg } from '../documents/drawing-svg';
import { renderMarkup, type Markup } from '../documents/markup';
import { renderHandwriting, type DocumentContext } from '../documents/render-document';

const WAVEFORM_HEIGHT = { min: 3, max: 22 };

function renderVoiceClip({ t }: DocumentContext, { durationMs, waveform }: VoiceAttachment): Markup {
  const maxLevel = Math.max(...waveform, 1);
  const bars = waveform.map((level) => {
    const height = Math.max(WAVEFORM_HEIGHT.min, Math.round((level / maxLevel) * WAVEFORM_HEIGHT.max));
    return renderMarkup`<i style="height: ${height}px"></i>`;
  });
  return renderMarkup`<div class="voice">${t('journal.voiceClip', { duration: formatDuration(durationMs) })} ${bars}</div>`;
}

function renderPhoto({ id, caption }: PhotoAttachment, bytes: Bytes, font: HandwritingFont): Markup {
  // Base64 needs no escaping, and scanning megabytes of it is slow.
  const url: Markup = { source: encodePhotoUrl(bytes) };
  return renderMarkup`<figure style="transform: rotate(${getSeededRotation(id)}deg)">
    <img alt="" src="${url}">
    <figcaption class="handwriting">${renderHandwriting(caption, font)}</figcaption>
  </figure>`;
}

/** bytes is undefined for a voice clip, and for an image that could not be read. */
export function renderAttachment(
  context: DocumentContext,
  attachment: Attachment,
  bytes: Bytes | undefined,
  font: HandwritingFont,
): Markup {
  if (attachment.kind === 'voice') return renderVoiceClip(context, attachment);
  const image = bytes && (attachment.kind === 'photo' ? renderPhoto(attachment, bytes, font) : renderDrawingSvg(bytes));
  return image ?? renderMarkup`<div class="missing">${context.t(`journal.missing.${attachment.kind}`)}</div>`;
}
