import {
  SCRIPT_BY_LANGUAGE,
  type HandwritingFont,
  type Language,
  type LocalDateRange,
  type Mood,
  type Script,
} from '@wellness/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../i18n/formatters';
import { PDF_PAGE, PDF_PAGE_CSS_WIDTH } from '../../../ports/data-export-ports';
import { colorsByScheme, moodColors, paperColors } from '../../../ui/colors';
import { getHandwritingStyle, listScripts, splitScriptRuns } from '../../../ui/handwriting';
import { FONT_FAMILIES } from '../../../ui/typography';
import { renderMarkup, type Markup } from './markup';

export const DOCUMENT_NAMESPACES = ['data-export', 'common', 'screenings', 'safety-plan'] as const;

export interface DocumentContext extends Formatters {
  t: TFunction<typeof DOCUMENT_NAMESPACES>;
  language: Language;
  displayName: string;
  getPromptText: (promptId: number | null) => string | null;
  loadFontUrl: (fontFamily: string) => Promise<string>;
  loadArtworkUrl: (name: Mood | 'journalCover') => Promise<string>;
}

interface DocumentContent {
  title: string;
  css: string;
  body: Markup;
  /** Only the fonts and mood images that these three need are inlined. */
  userText: string;
  handwritingFonts: HandwritingFont[];
  moods: readonly Mood[];
}

export function formatDateRange({ t, formatLocalDate }: DocumentContext, range: LocalDateRange): string {
  const from = formatLocalDate(range.from, 'dayMonthYear');
  return range.from === range.to ? from : t('dateRange', { from, to: formatLocalDate(range.to, 'dayMonthYear') });
}

/** Put the result in an element of class "handwriting", whose own font places the baseline of every face. */
export function renderHandwriting(text: string, font: HandwritingFont): Markup {
  const baseSize = getHandwritingStyle('latin', 'quick', 1).fontSize;
  const runs = splitScriptRuns(text).map((run) => {
    const { fontFamily, fontSize } = getHandwritingStyle(run.script, font, 1);
    const style = `font-family: ${fontFamily}, sans-serif; font-size: ${(fontSize / baseSize).toFixed(2)}em`;
    return renderMarkup`<span class="script-run" style="${style}">${run.text}</span>`;
  });
  return renderMarkup`${runs}`;
}

function createBaseCss(scripts: readonly Script[]): string {
  const listFamilies = (role: 'regular' | 'display') => scripts.map((script) => FONT_FAMILIES[script][role]).join(', ');
  const { fontFamily, fontSize, lineHeight } = getHandwritingStyle('latin', 'quick', 1);
  const { textPrimary, textSecondary } = colorsByScheme.light;
  return `
    @page { margin: ${PDF_PAGE.margin}pt; }
    @media screen { body { padding: ${PDF_PAGE.margin}pt; background: white; } }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { font: 14px/1.45 ${listFamilies('regular')}, sans-serif; color: ${textPrimary}; overflow-wrap: anywhere; }
    h1, h2, h3, .display { font-family: ${listFamilies('display')}, serif; font-weight: 400; font-variant-numeric: lining-nums; }
    .detail { font-size: 12px; color: ${textSecondary}; }
    .handwriting { font: ${fontSize}px/${lineHeight}px ${fontFamily}; color: ${paperColors.text}; }
    .script-run { line-height: 0; }
    .mood-image { flex: none; width: 44px; height: 44px; }`;
}

async function createMoodCss({ loadArtworkUrl }: DocumentContext, mood: Mood): Promise<string> {
  const { container, fill } = moodColors[mood];
  return `
    .${mood} { --mood-container: ${container.light}; --mood-fill: ${fill}; }
    .${mood} .mood-image { background: url("${await loadArtworkUrl(mood)}") center / contain no-repeat; }`;
}

/** The printing web view cannot read the app's files, so the result inlines everything that it needs. */
export async function renderDocument(context: DocumentContext, content: DocumentContent): Promise<string> {
  const scripts = [
    ...new Set<Script>(['latin', SCRIPT_BY_LANGUAGE[context.language], ...listScripts(content.userText)]),
  ];
  const handwritingFonts = [...new Set<HandwritingFont>(['quick', ...content.handwritingFonts])];
  const fontFamilies = scripts.flatMap((script) => [
    FONT_FAMILIES[script].regular,
    FONT_FAMILIES[script].display,
    ...handwritingFonts.map((font) => getHandwritingStyle(script, font, 1).fontFamily),
  ]);
  const assetRules = await Promise.all([
    ...[...new Set(fontFamilies)].map(
      async (family) => `@font-face { font-family: ${family}; src: url("${await context.loadFontUrl(family)}"); }`,
    ),
    ...[...new Set(content.moods)].map((mood) => createMoodCss(context, mood)),
  ]);
  const styleSheet: Markup = { source: [...assetRules, createBaseCss(scripts), content.css].join('\n') };
  return renderMarkup`<!DOCTYPE html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${PDF_PAGE_CSS_WIDTH}">
        <title>${content.title}</title>
        <style>${styleSheet}</style>
      </head>
      <body>${content.body}</body>
    </html>`.source;
}
