// Synthesizes the ambient loops in apps/mobile/assets/sounds, then decodes each file and prints its seam.
import { writeFile } from 'node:fs/promises';
import { AMBIENT_SOUNDS } from '@wellness/domain';
import { measureSeam } from './measure-seam.ts';
import { decodeSound, encodeSound, getSoundFilePath } from './sound-file.ts';
import { synthesizeSound } from './synthesize-sound.ts';

const rows = [];
for (const sound of AMBIENT_SOUNDS) {
  const bytes = await encodeSound(synthesizeSound(sound));
  await writeFile(getSoundFilePath(sound), bytes);

  const decodedSound = await decodeSound(bytes);
  const { paddingSampleCount, stepRatio } = measureSeam(decodedSound);
  rows.push({
    sound,
    seconds: decodedSound.containerSeconds,
    kilobytes: Math.round(bytes.length / 1000),
    paddingSampleCount,
    stepRatio: Number(stepRatio.toFixed(2)),
  });
}
console.table(rows);
