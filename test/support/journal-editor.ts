import type { Page } from '@playwright/test';
import { createPhoto } from './sample-photos.ts';
import { installSampleVoice } from './sample-voice.ts';

const KITE_STROKES = [
  {
    tools: ['Marker', 'Yellow'],
    points: [180, 110, 215, 165, 180, 235, 150, 165, 178, 135, 195, 168, 178, 205, 170, 165],
  },
  { tools: ['Green'], points: [70, 430, 130, 420, 200, 426, 290, 418] },
  { tools: ['Pen', 'Coral'], points: [180, 85, 240, 165, 180, 265, 122, 165, 180, 85, 180, 265] },
  { tools: [], points: [122, 165, 240, 165] },
  { tools: ['Ink blue'], points: [180, 265, 166, 285, 168, 305, 184, 325, 186, 345, 168, 366, 140, 380, 128, 398] },
];

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getPageText(page: Page) {
  return page.frameLocator('iframe').getByRole('textbox', { name: 'Your page' });
}

/** Toggles a format and waits until the editor has the keyboard focus again. */
export async function toggleFormat(page: Page, name: string) {
  const checkbox = page.getByRole('checkbox', { name });
  const checked = !(await checkbox.isChecked());
  await checkbox.click();
  await page.getByRole('checkbox', { name, checked }).waitFor();
  await page.frameLocator('iframe').locator('.ProseMirror-focused').waitFor();
}

export async function typeWithFormat(page: Page, formatName: string, text: string) {
  await toggleFormat(page, formatName);
  await page.keyboard.insertText(text);
  await toggleFormat(page, formatName);
}

export async function pickFiles(page: Page, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  await pressButton(page, 'Add photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose from your photos')]);
  await chooser.setFiles(files);
}

export async function addPhotos(page: Page, photoCount: number) {
  await pickFiles(page, await Promise.all(Array.from({ length: photoCount }, (_, index) => createPhoto(page, index))));
  await page.getByRole('button', { name: `Photo ${Math.min(photoCount, 4)}` }).waitFor();
}

/** Draws on the open canvas. */
export async function drawKite(page: Page) {
  const { x, y, width } = await page.getByRole('img', { name: 'Drawing canvas' }).boundingBox();
  const scale = width / 360;
  for (const { tools, points } of KITE_STROKES) {
    for (const name of tools) await page.getByRole('radio', { name, exact: true }).click();
    for (let index = 0; index < points.length; index += 2) {
      await page.mouse.move(x + points[index] * scale, y + points[index + 1] * scale, { steps: index === 0 ? 1 : 4 });
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

export async function addDrawing(page: Page) {
  await pressButton(page, 'Draw');
  await drawKite(page);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Drawing' }).waitFor();
}

export async function startRecording(page: Page, secondCount = 1) {
  await installSampleVoice(page);
  await pressButton(page, 'Record a voice clip');
  await page
    .getByRole('timer')
    .getByText(new RegExp(`0:(0[${secondCount}-9]|[1-5])`))
    .waitFor();
}

export async function recordVoiceClip(page: Page) {
  await startRecording(page, 2);
  await pressButton(page, 'Stop and keep');
  await page.getByRole('button', { name: /^Voice clip/ }).waitFor();
}
