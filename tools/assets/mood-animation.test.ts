import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MOODS } from '@wellness/domain';
import { expect, it } from 'vitest';
import { createMoodAnimation } from './mood-animation.ts';
import { readSvgFile } from './svg-element.ts';

const moodDirectory = path.join(import.meta.dirname, '../../apps/mobile/assets/moods');

it.each(MOODS)('the committed %s animation is up to date with its SVG', async (mood) => {
  const svg = await readSvgFile(path.join(moodDirectory, `${mood}.svg`));
  expect(await readFile(path.join(moodDirectory, `${mood}.json`), 'utf8')).toBe(createMoodAnimation(mood, svg));
});
