// Regenerates the mood animations, scene layers and app icons in apps/mobile/assets from their SVG sources.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MOODS, TIMES_OF_DAY } from '@wellness/domain';
import { renderAppIcons } from './app-icons.ts';
import { createBreathingAnimation } from './breathing-animation.ts';
import { createMoodAnimation } from './mood-animation.ts';
import { splitSceneLayers } from './scene-layers.ts';
import { readSvgFile } from './svg-element.ts';

const sourceDirectory = path.join(import.meta.dirname, 'source');
const outputDirectory = path.join(import.meta.dirname, '../../apps/mobile/assets');

for (const mood of MOODS) {
  const svg = await readSvgFile(path.join(outputDirectory, 'moods', `${mood}.svg`));
  await writeFile(path.join(outputDirectory, 'moods', `${mood}.json`), createMoodAnimation(mood, svg));
}

for (const sceneName of [...TIMES_OF_DAY, 'welcome', 'compact']) {
  const svg = await readSvgFile(path.join(sourceDirectory, `scene-${sceneName}.svg`));
  for (const { layerName, svgText } of splitSceneLayers(svg)) {
    await writeFile(path.join(outputDirectory, 'scenes', `${sceneName}-${layerName}.svg`), svgText);
  }
}

const iconSvg = await readSvgFile(path.join(sourceDirectory, 'app-icon.svg'));
for (const [fileName, image] of Object.entries(renderAppIcons(iconSvg))) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, 'icons', fileName));
}

const breathingSvg = await readSvgFile(path.join(sourceDirectory, 'breathing.svg'));
await writeFile(path.join(outputDirectory, 'illustrations', 'breathing.json'), createBreathingAnimation(breathingSvg));
