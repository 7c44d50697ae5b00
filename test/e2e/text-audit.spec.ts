import { expect, test, type Page } from '@playwright/test';
import type { Language } from '../../packages/domain/src/index.ts';
import { listFallbackFonts } from '../screens/audits/fonts.ts';
import { listTextFaults } from '../screens/audits/text.ts';

const ONE_LINE_STYLE = 'width: 30px; white-space: nowrap; overflow: hidden';

async function auditHtml(page: Page, html: string, language: Language = 'en') {
  await page.setContent(html);
  return listTextFaults(page, language);
}

test.describe('the text audit of screenshots', () => {
  test('reports clipped text', async ({ page }) => {
    expect(await auditHtml(page, `<p style="${ONE_LINE_STYLE}">Dear diary</p>`)).toEqual(['clipped: Dear diary']);
  });

  test('accepts text that is scrolled out of view', async ({ page }) => {
    expect(await auditHtml(page, `<p style="${ONE_LINE_STYLE}; overflow: auto">Dear diary</p>`)).toEqual([]);
  });

  test('reports an ellipsis in interface text', async ({ page }) => {
    const html = `<p style="${ONE_LINE_STYLE}; text-overflow: ellipsis">Get help now</p>`;
    expect(await auditHtml(page, html)).toEqual(['truncated: Get help now']);
  });

  test('accepts an ellipsis in the user’s text', async ({ page }) => {
    expect(await auditHtml(page, `<p style="${ONE_LINE_STYLE}; text-overflow: ellipsis">Dear diary</p>`)).toEqual([]);
  });

  test('reports a word that continues on the next line', async ({ page }) => {
    const html = '<p style="width: 30px; overflow-wrap: anywhere">Subramanian</p>';
    expect(await auditHtml(page, html)).toEqual(['split word: Subramanian']);
  });

  test('reports overlapping text', async ({ page }) => {
    const html = '<div style="height: 4px">Amma</div><div>Kabir</div>';
    expect(await auditHtml(page, html)).toEqual(['overlapping: Amma / Kabir']);
  });

  test('accepts text behind an opaque element', async ({ page }) => {
    const html = '<div style="height: 4px">Amma</div><div style="position: relative; background: white">Kabir</div>';
    expect(await auditHtml(page, html)).toEqual([]);
  });

  test('reports an English string in another language', async ({ page }) => {
    expect(await auditHtml(page, '<p>Get help now</p>', 'ta')).toEqual(['untranslated: Get help now']);
  });

  test('reports an unfilled placeholder', async ({ page }) => {
    expect(await auditHtml(page, '<p>Hello, {{name}}</p>')).toEqual(['placeholder: Hello, {{name}}']);
  });

  test('reports glyphs from a system font', async ({ page }) => {
    await page.setContent('<p>Amma</p>');
    const faults = await listFallbackFonts(await page.context().newCDPSession(page));
    expect(faults).toEqual([expect.stringMatching(/^fallback font .+ for 4 glyphs: Amma$/)]);
  });
});
