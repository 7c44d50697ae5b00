import { countGraphemes, listTextBlocks, type JournalEntry, type LocalDateRange } from '@wellness/domain';
import type { LocalRecord } from '../../../data/records/record-reader';
import type { Bytes } from '../../../ports/attachments-ports';
import { getSeededRotation } from '../../../ui/seeded-style';
import { getRecordEntry, getWrittenText, type JournalRecord } from '../../journal/journal-records';
import { renderMarkup, type Markup } from '../documents/markup';
import { formatDateRange, renderDocument, renderHandwriting, type DocumentContext } from '../documents/render-document';
import { renderAttachment } from './attachment-html';
import { createJournalCss } from './journal-css';

const SHORT_NAME_MAX_GRAPHEME_COUNT = 14;
/** A shorter entry moves whole to the next page when it does not fit. */
const LONG_ENTRY_MIN_LENGTH = 700;

interface JournalContent {
  range: LocalDateRange;
  records: readonly JournalRecord[];
  bytesByAttachmentId: ReadonlyMap<string, Bytes>;
}

function renderCover(context: DocumentContext, { range, records }: JournalContent, coverUrl: string): Markup {
  const { t, displayName } = context;
  const isLongName = countGraphemes(displayName) > SHORT_NAME_MAX_GRAPHEME_COUNT;
  return renderMarkup`<div class="cover">
    <img alt="" src="${coverUrl}">
    <div class="cover-label"><div>
      <h1 class="handwriting ${isLongName && 'long-name'}">${renderHandwriting(displayName, 'quick')}</h1>
      <p class="display">${formatDateRange(context, range)}</p>
      <p>${t('journal.entryCount', { count: records.length })}</p>
    </div></div>
  </div>`;
}

function renderParagraphs({ body, font }: JournalEntry): Markup[] {
  return listTextBlocks(body).map(({ spans, listDepth, listMarker }) => {
    const marker = listMarker && renderMarkup`<span class="list-marker">${listMarker}</span>`;
    const content = spans.map(
      ({ text, marks }) => renderMarkup`<span class="${marks.join(' ')}">${renderHandwriting(text, font)}</span>`,
    );
    return renderMarkup`<p style="--depth: ${listDepth}">${marker}${content}</p>`;
  });
}

function renderHeader(
  { t, formatLocalDate, formatTime }: DocumentContext,
  record: JournalRecord,
  labels: string[] = [],
): Markup {
  const favoriteLabels = getRecordEntry(record).isFavorite ? [t('journal.favorite')] : [];
  return renderMarkup`<header>
    <h3>${formatLocalDate(record.localDate, 'weekdayDayMonth')}</h3>
    <div class="detail">${[formatTime(record.createdAt), ...labels, ...favoriteLabels].join(' · ')}</div>
  </header>`;
}

function renderCheckIn(context: DocumentContext, record: LocalRecord<'check_in'>, attachments: Markup): Markup {
  const { mood, tags, note } = record.data.moodEntry;
  const labels = [context.t(`common:moods.${mood}`), ...tags.map((tag) => context.t(`common:moodTags.${tag}`))];
  return renderMarkup`<article class="check-in ${mood}">
    <div class="mood-image"></div>
    <div>
      ${renderHeader(context, record, labels)}
      <p class="handwriting">${renderHandwriting(note, record.data.journalEntry.font)}</p>
      ${attachments}
    </div>
  </article>`;
}

function renderEntryText({ id, data }: LocalRecord<'journal_entry'>): Markup {
  if (data.supporterName === null) return renderMarkup`<div class="handwriting">${renderParagraphs(data)}</div>`;
  return renderMarkup`<div class="sticky-note" style="transform: rotate(${getSeededRotation(id, 2)}deg)">
    <div class="handwriting">
      ${renderParagraphs(data)}
      <p class="signature">${renderHandwriting(data.supporterName, data.font)}</p>
    </div>
  </div>`;
}

function renderRecord(
  context: DocumentContext,
  record: JournalRecord,
  { bytesByAttachmentId }: JournalContent,
): Markup {
  const entry = getRecordEntry(record);
  const items = entry.attachments.map((item) =>
    renderAttachment(context, item, bytesByAttachmentId.get(item.id), entry.font),
  );
  const attachments = renderMarkup`<div class="attachments">${items}</div>`;
  if (record.type === 'check_in') return renderCheckIn(context, record, attachments);
  const promptText = context.getPromptText(entry.promptId);
  return renderMarkup`<article class="page ${entry.paper}">
    ${renderHeader(context, record)}
    ${promptText && renderMarkup`<p class="prompt display">${promptText}</p>`}
    ${renderEntryText(record)}
    ${attachments}
  </article>`;
}

export async function renderJournalHtml(context: DocumentContext, content: JournalContent): Promise<string> {
  const { records } = content;
  const sections = records.map((record, index) => {
    const isNewMonth = record.localDate.slice(0, 7) !== records[index - 1]?.localDate.slice(0, 7);
    return renderMarkup`<section class="${getWrittenText(record).length >= LONG_ENTRY_MIN_LENGTH && 'long-entry'}">
      ${isNewMonth && renderMarkup`<h2>${context.formatLocalDate(record.localDate, 'monthYear')}</h2>`}
      ${renderRecord(context, record, content)}
    </section>`;
  });
  const entries = records.map(getRecordEntry);
  return renderDocument(context, {
    title: context.t('common:tabs.journal'),
    css: createJournalCss(),
    body: renderMarkup`${renderCover(context, content, await context.loadArtworkUrl('journalCover'))}${sections}`,
    userText: [
      context.displayName,
      ...records.map(getWrittenText),
      ...entries.map(({ supporterName }) => supporterName),
    ].join(' '),
    handwritingFonts: entries.map(({ font }) => font),
    moods: records.flatMap((record) => (record.type === 'check_in' ? [record.data.moodEntry.mood] : [])),
  });
}
