import { readFile } from 'node:fs/promises';
import { AMBIENT_SOUNDS } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { measureSeam } from './measure-seam.ts';
import { createSilence } from './signal.ts';
import { decodeSound, getSoundFilePath } from './sound-file.ts';

describe.each(AMBIENT_SOUNDS)('the committed %s loop', async (sound) => {
  const seam = measureSeam(await decodeSound(await readFile(getSoundFilePath(sound))));

  it('has no padding', () => {
    expect(seam.paddingSampleCount).toBe(0);
  });

  it('has a seam no larger than an ordinary step between samples', () => {
    expect(seam.stepRatio).toBeLessThan(3);
  });
});

describe('measureSeam', () => {
  it('detects a tone that is cut in mid-cycle', () => {
    const signal = createSilence(1).map((_, index) => Math.sin((2 * Math.PI * 100.25 * index) / 24_000));
    expect(measureSeam({ signal, containerSeconds: 1 }).stepRatio).toBeGreaterThan(30);
  });
});
