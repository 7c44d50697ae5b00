import { PAPERS, type Paper } from '@wellness/domain';
import { artworkColors, colorsByScheme, paperColors } from '../../../ui/colors';
import { HANDWRITING_LINE_HEIGHT } from '../../../ui/handwriting';
import { getRulingStyle, ITALIC_INK_COLOR } from '../../journal/paper-ruling';

const colors = colorsByScheme.light;

/** The ruling is on each paragraph, so it stays under the text after a page break. */
function createPaperCss(paper: Paper): string {
  const ruling = getRulingStyle(paper, HANDWRITING_LINE_HEIGHT) as Record<string, string | undefined>;
  return `
    .${paper} { background: ${paperColors[paper]}; }
    .${paper} > .handwriting p {
      background-image: ${ruling.backgroundImage ?? 'none'};
      background-size: ${ruling.backgroundSize ?? 'auto'};
      background-position: ${ruling.backgroundPosition ?? '0 0'};
    }`;
}

/** The cover is at most 940 pixels high, because WebKit fits fewer CSS pixels on a page than Chromium. */
export function createJournalCss(): string {
  return `
    .cover { position: relative; max-width: 689px; margin: 0 auto; break-after: page; }
    .cover img { display: block; width: 100%; border-radius: 8px 28px 28px 8px; }
    .cover-label { position: absolute; inset: 33.4% 2% 33.4% 6.5%; padding: 12px; background: ${artworkColors.darkGreen}; }
    .cover-label div {
      display: flex; flex-direction: column; justify-content: center; gap: 6px; height: 100%; padding: 0 36px;
      text-align: center; font-size: 16px; border-radius: 14px; background: ${artworkColors.cream};
      outline: 2px solid ${artworkColors.darkGreen}; outline-offset: -14px;
    }
    .cover h1 { font-size: 68px; line-height: 1.3; }
    .cover h1.long-name { font-size: 36px; }
    .cover .display { font-size: 22px; }

    h2 { padding: 14px 0 12px; font-size: 26px; color: ${colors.primary}; }
    h2::before {
      content: ''; display: inline-block; width: 12px; height: 12px; margin: 0 14px 3px 4px;
      border-radius: 3px; background: ${colors.accent}; transform: rotate(45deg);
    }
    h3 { font-size: 18px; }
    section { margin-bottom: 16px; break-inside: avoid; }
    section.long-entry { break-inside: auto; }
    h2, header { break-after: avoid; }

    .check-in { display: flex; gap: 14px; padding: 14px 20px; border-radius: 20px 20px 20px 6px; background: var(--mood-container); }
    .check-in p { white-space: pre-wrap; }

    .page { position: relative; padding: 18px 0 20px; border: 1px solid ${colors.border}; border-radius: 4px 16px 16px 4px; }
    .page .detail { color: ${paperColors.textSecondary}; }
    .page > header { padding: 0 28px 6px 60px; }
    .page > .handwriting p { min-height: ${HANDWRITING_LINE_HEIGHT}px; padding: 0 28px 0 calc(60px + var(--depth) * 28px); }
    .page .handwriting p { white-space: pre-wrap; -webkit-box-decoration-break: clone; box-decoration-break: clone; }
    .list-marker { display: inline-block; min-width: 28px; margin-left: -28px; }
    .lined::before { content: ''; position: absolute; inset: 0 auto 0 44px; border-left: 1px solid ${paperColors.marginLine}; }
    ${PAPERS.map(createPaperCss).join('')}
    .bold { font-weight: 700; }
    .italic { color: ${ITALIC_INK_COLOR}; }
    .underline { text-decoration: underline; text-underline-offset: 3px; }
    .highlight { background: ${artworkColors.marigold}66; border-radius: 4px; }

    .prompt { margin: 4px 28px 10px 60px; padding: 12px 16px; font-size: 16px; border-radius: 16px 16px 16px 5px; background: ${colors.breathing}; }
    .sticky-note { width: 420px; margin: 18px auto 10px; padding: 30px 28px 18px; background: ${paperColors.stickyNote}; }
    .signature { text-align: right; }
    .sticky-note, figure { position: relative; break-inside: avoid; }
    .sticky-note::before, figure::before {
      content: ''; position: absolute; top: -10px; left: calc(50% - 36px); width: 72px; height: 20px;
      background: ${artworkColors.pink}D9; transform: rotate(-3deg);
    }

    .attachments { padding: 0 16px 0 50px; }
    .attachments > * { display: inline-block; margin: 20px 10px 4px; vertical-align: middle; }
    figure { width: 260px; padding: 9px; border: 1px solid ${colors.border}; background: white; text-align: center; }
    figure img { display: block; max-width: 100%; max-height: 320px; margin: 0 auto; }
    figcaption.handwriting { min-height: 18px; padding-top: 4px; font-size: 20px; line-height: 26px; }
    .attachments svg { max-width: 280px; max-height: 320px; height: auto; }
    .voice, .missing { padding: 10px 18px; border-radius: 22px; background: ${colors.breathing}; }
    .missing { background: ${colors.surface}; }
    .voice i { display: inline-block; width: 3px; margin-left: 2px; border-radius: 2px; vertical-align: middle; background: ${colors.primary}; }`;
}
