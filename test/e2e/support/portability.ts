import type { Page } from '@playwright/test';

export const DAYLIO_CSV = `full_date,date,weekday,time,mood,activities,note_title,note
2024-03-09,9 March,Saturday,21:10,rad,cricket | friends,,We won by two runs
2024-03-09,9 March,Saturday,08:05,Anxious,,,
2024-03-06,6 March,Wednesday,19:40,good,family,,
2024-02-27,27 February,Tuesday,22:15,a bit foggy,study,,
2024-02-20,20 February,Tuesday,17:30,good,,,
2023-11-03,3 November,Friday,23:50,awful,,,I want to kill myself
2023-11-02,2 November,Thursday,07:45,Buzzing,,,`;

export const DAY_ONE_JSON = JSON.stringify({
  entries: [
    {
      creationDate: '2024-06-11T12:00:00Z',
      text: 'First rain today\\. We all ran out of class to stand in it\\.',
      photos: [{ md5: 'a' }],
    },
    { creationDate: '2025-01-14T09:00:00Z', text: 'Kite festival', videos: [{}] },
    { creationDate: 'last week', text: 'Undated' },
  ],
});

export async function chooseImportBytes(page: Page, bytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await chooser.setFiles({ name: 'export', mimeType: 'text/plain', buffer: Buffer.from(bytes) });
}

export function chooseImportFile(page: Page, text: string, encoding?: BufferEncoding): Promise<void> {
  return chooseImportBytes(page, Buffer.from(text, encoding));
}

export async function importFile(page: Page, text: string): Promise<void> {
  await chooseImportFile(page, text);
  await page.getByRole('button', { name: /^Add \d+ entries/ }).click();
  await page.getByRole('heading', { name: 'Your pages are in' }).waitFor();
}
