import { SCRIPT_BY_LANGUAGE, type HandwritingFont, type Paper, type Script } from '@wellness/domain';
import { artworkColors, paperColors } from '../../ui/colors';
import { getHandwritingStyle } from '../../ui/handwriting';
import { layout } from '../../ui/tokens';
import { pagePadding } from '../journal/page-layout';
import { getBaselineShift, getRulingStyle, ITALIC_INK_COLOR } from '../journal/paper-ruling';

/** Latin comes first, so its metrics position every line. The others supply the characters that it lacks. */
const FONT_FAMILIES = [...new Set<Script>(['latin', ...Object.values(SCRIPT_BY_LANGUAGE)])].map(getFontFamily);

function getFontFamily(script: Script): string {
  return `handwriting-${script}`;
}

/** The padding of the text area, whose top edge is the top of a ruled line. */
export function getTextPadding(paper: Paper, font: HandwritingFont, fontScale: number) {
  return {
    paddingTop: getBaselineShift(font) * fontScale,
    paddingLeft: paper === 'lined' ? pagePadding.paddingLeft : layout.screenPadding,
    paddingRight: layout.screenPadding,
  };
}

export function createFontFaceCss(script: Script, font: HandwritingFont, url: string): string {
  const relativeSize = getHandwritingStyle(script, font, 1).fontSize / getHandwritingStyle('latin', font, 1).fontSize;
  return `@font-face { font-family: ${getFontFamily(script)}; size-adjust: ${relativeSize * 100}%; src: url("${url}"); }`;
}

/** The ruling is on the scrolling element, so it moves with the text. */
export function createPageCss(paper: Paper, font: HandwritingFont, fontScale: number): string {
  const { fontSize, lineHeight } = getHandwritingStyle('latin', font, fontScale);
  const { paddingTop, paddingLeft, paddingRight } = getTextPadding(paper, font, fontScale);
  const ruling = getRulingStyle(paper, lineHeight) as Record<string, string | undefined>;
  return `
    html { -webkit-text-size-adjust: none; }
    .ProseMirror {
      box-sizing: border-box;
      padding: ${paddingTop}px ${paddingRight}px ${lineHeight}px ${paddingLeft}px;
      font: ${fontSize}px/${lineHeight}px ${FONT_FAMILIES.join(', ')}, sans-serif;
      font-feature-settings: normal !important;
      font-variant-ligatures: normal !important;
      color: ${paperColors.text};
      caret-color: ${artworkColors.coral};
      background-image: ${ruling.backgroundImage ?? 'none'};
      background-size: ${ruling.backgroundSize ?? 'auto'};
      background-position: ${ruling.backgroundPosition ?? '0 0'};
    }
    .ProseMirror p { margin: 0; }
    .ProseMirror ul, .ProseMirror ol { margin: 0; padding-left: ${lineHeight}px; }
    .ProseMirror ul { list-style-type: "•  "; }
    .ProseMirror ul > li::marker { font-weight: bold; }
    .ProseMirror em { color: ${ITALIC_INK_COLOR}; }
    .ProseMirror u { text-underline-offset: 3px; }
    .ProseMirror mark {
      color: inherit;
      background: linear-gradient(transparent 30%, ${artworkColors.marigold}80 30% 88%, transparent 88%) !important;
    }
    .ProseMirror .is-editor-empty:first-child::before {
      content: var(--placeholder);
      float: left;
      height: 0;
      color: ${paperColors.textSecondary};
      opacity: ${paper === 'kraft' ? 1 : 0.75};
      pointer-events: none;
    }
    ::selection { background: ${artworkColors.coral}40; }
  `;
}
