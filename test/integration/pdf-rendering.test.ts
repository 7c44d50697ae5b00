import { globSync, readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { afterAll, describe, expect, it } from 'vitest';
import { renderJournalHtml } from '../../apps/mobile/src/features/data-export/journal-pdf/journal-html.ts';
import { renderSummaryHtml } from '../../apps/mobile/src/features/data-export/summary/summary-html.ts';
import { createDocumentContext } from '../../apps/mobile/test/logic/data-export/export-fixtures.ts';
import { LANGUAGES, SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT } from '../../packages/domain/src/index.ts';
import { CHROMIUM_ARGUMENTS, findChromium } from '../support/chromium.ts';
import { createPhoto } from '../support/sample-photos.ts';
import { createJournalSample, createSummarySample, TEXT_BY_LANGUAGE } from './support/pdf-samples.ts';

const FONT_PATHS = globSync(['node_modules/@expo-google-fonts/**/*.ttf', 'apps/mobile/assets/fonts/*.ttf']);

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
const page = await browser.newPage();
afterAll(() => browser.close());

const readDataUrl = async (path, mediaType) => `data:${mediaType};base64,${readFileSync(path, 'base64')}`;

function createContext(language) {
  return createDocumentContext(language, {
    loadFontUrl: (family) =>
      readDataUrl(
        FONT_PATHS.find((path) => path.endsWith(`/${family}.ttf`)),
        'font/ttf',
      ),
    loadArtworkUrl: (name) =>
      readDataUrl(
        `apps/mobile/assets/${name === 'journalCover' ? 'illustrations/journal-cover' : `moods/${name}`}.svg`,
        'image/svg+xml',
      ),
  });
}

/** Keeps the PDF in screenshots/ for inspection, and resolves to its page count. */
async function printPdf(name, html) {
  await page.setContent(html);
  const pdf = await page.pdf({ path: `screenshots/${name}.pdf`, format: 'A4' });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

/** Emoji are removed first, because their font depends on the system. */
async function listHandwritingFontNames() {
  await page.locator('.script-run').evaluateAll((runs) => {
    for (const run of runs) run.textContent = run.textContent.replace(/\p{RGI_Emoji}/gv, '');
  });
  await page.locator('body').boundingBox();
  const session = await page.context().newCDPSession(page);
  const { root } = await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const { nodeIds } = await session.send('DOM.querySelectorAll', { nodeId: root.nodeId, selector: '.script-run' });
  const results = await Promise.all(nodeIds.map((nodeId) => session.send('CSS.getPlatformFontsForNode', { nodeId })));
  return [
    ...new Set(results.flatMap(({ fonts }) => fonts.map(({ familyName }) => familyName.replaceAll(' ', '')))),
  ].sort();
}

describe('the journal PDF', () => {
  it('sets all seven languages in the bundled handwriting faces', async () => {
    const photos = [(await createPhoto(page, 0)).buffer, (await createPhoto(page, 1)).buffer];
    await printPdf('journal', await renderJournalHtml(await createContext('en'), createJournalSample(photos)));
    expect(await listHandwritingFontNames()).toEqual([
      'AkayaKanadaka',
      'AkayaTelivigala',
      'Atma',
      'CaveatMedium',
      'Kalam',
      'Kavivanar',
      'NanumPen',
      'ShantellSans',
    ]);
  });
});

describe('the summary PDF', () => {
  it('is one page with typical content', async () => {
    const message = 'I haven’t been sleeping since the mocks began, and I don’t know how to tell anyone at home.';
    const content = createSummarySample('I stop replying to people', { toolCount: 3, planItemCount: 1, message });
    expect(await printPdf('summary', await renderSummaryHtml(await createContext('en'), content))).toBe(1);
  });

  it.each(LANGUAGES)('is one page with every part at its limit in %s', async (language) => {
    const text = `${TEXT_BY_LANGUAGE[language]} `.repeat(20);
    const graphemes = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
    const message = graphemes.slice(0, SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT).join('');
    const content = createSummarySample(text, { toolCount: 5, planItemCount: 30, message });
    expect(await printPdf(`summary.${language}`, await renderSummaryHtml(await createContext(language), content))).toBe(
      1,
    );
  });
});
