// FLAC has no encoder delay or padding, so a loop does not depend on a player honoring gapless metadata as it would
// with AAC or MP3. The container is MP4 because Metro bundles .m4a files without extra configuration.
import path from 'node:path';
import { registerFlacEncoder } from '@mediabunny/flac-encoder';
import { FLACDecoder } from '@wasm-audio-decoders/flac';
import type { AmbientSound } from '@wellness/domain';
import {
  AudioSample,
  AudioSampleSource,
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { SAMPLE_RATE, type Signal } from './signal.ts';

const FULL_SCALE = 2 ** 15;
/** Leaves the low four bits of each sample zero, and FLAC does not store them. */
const QUANTIZATION_STEP = 16;

export function getSoundFilePath(sound: AmbientSound): string {
  return path.join(import.meta.dirname, '../../apps/mobile/assets/sounds', `${sound}.m4a`);
}

function quantizeSample(sample: number): number {
  const value = Math.round((sample * FULL_SCALE) / QUANTIZATION_STEP) * QUANTIZATION_STEP;
  if (Math.abs(value) >= FULL_SCALE) throw new RangeError(`sample must be between -1 and 1, received ${sample}`);
  return value;
}

export async function encodeSound(signal: Signal): Promise<Uint8Array> {
  registerFlacEncoder();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'flac' });
  output.addAudioTrack(source);
  await output.start();

  const data = Int16Array.from(signal, quantizeSample);
  const sample = new AudioSample({ data, format: 's16', numberOfChannels: 1, sampleRate: SAMPLE_RATE, timestamp: 0 });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return new Uint8Array(output.target.buffer as ArrayBuffer);
}

export async function decodeSound(bytes: Uint8Array): Promise<{ signal: Signal; containerSeconds: number }> {
  const track = await new Input({ source: new BufferSource(bytes), formats: [MP4] }).getPrimaryAudioTrack();
  if (track === null) throw new Error('bytes contains no audio track');
  const frames: Uint8Array[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) frames.push(packet.data);

  const decoder = new FLACDecoder();
  await decoder.ready;
  const { channelData } = await decoder.decodeFrames(frames);
  decoder.free();
  return { signal: new Float64Array(channelData[0] ?? []), containerSeconds: await track.computeDuration() };
}
