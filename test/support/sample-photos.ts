import type { Page } from '@playwright/test';

const PALETTES = [
  ['#D7BBDD', '#F27B55', '#FFE9A8', '#B0607A', '#4A3552'],
  ['#8FCBEA', '#FBF0C8', '#FFFFFF', '#8DB66B', '#2E8578'],
  ['#0C1830', '#4E7080', '#F8EEDC', '#284A68', '#12263A'],
  ['#BFE0DC', '#FBA981', '#FFD152', '#7FA8A0', '#14474A'],
];

export const GPS_MARKER = 'home-street';

/** An APP1 segment with Orientation 6 (rotate 90° clockwise) and a GPS directory whose map datum is GPS_MARKER. */
const EXIF_SEGMENT = Buffer.concat([
  Buffer.from('ffe1004c457869660000' + '4d4d002a00000008', 'hex'),
  Buffer.from('0002' + '011200030000000100060000' + '882500040000000100000026' + '00000000', 'hex'),
  Buffer.from('0001' + '001200020000000c00000038' + '00000000', 'hex'),
  Buffer.from(`${GPS_MARKER}\0`),
]);

/** Draws a landscape in the browser and returns it as a file for a file chooser. */
export async function createPhoto(page: Page, index: number, width = 800) {
  const dataUrl = await page.evaluate(
    ([[skyTop, skyBottom, sun, ...hills], seed, canvasWidth]) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: canvasWidth,
        height: canvasWidth * 0.75,
      });
      const context = canvas.getContext('2d');
      context.scale(canvasWidth / 400, canvasWidth / 400);
      const sky = context.createLinearGradient(0, 0, 0, 220);
      sky.addColorStop(0, skyTop);
      sky.addColorStop(1, skyBottom);
      const shapes = [
        [sky, 'M0 0H400V300H0Z'],
        [sun, `M${110 + seed * 55} 90a44 44 0 1 0 1 0Z`],
        [hills[0], `M0 200Q${90 + seed * 30} 130 220 185T400 160V300H0Z`],
        [hills[1], `M0 235Q150 ${270 - seed * 20} 260 230T400 240V300H0Z`],
      ];
      for (const [fillStyle, path] of shapes) Object.assign(context, { fillStyle }).fill(new Path2D(path));
      return canvas.toDataURL('image/jpeg');
    },
    [PALETTES[index % PALETTES.length], index, width],
  );
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** 3200 by 2400 pixels, stored sideways and with a location, as a phone's camera writes it. */
export async function createCameraPhoto(page: Page) {
  const { buffer, ...file } = await createPhoto(page, 0, 3200);
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_SEGMENT, buffer.subarray(2)]) };
}
