import { describe, expect, it } from 'vitest';
import { createSoundMixer } from '../../../src/features/exercises/sound/sound-mixer';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { FakeAmbientAudio } from '../../fakes/exercises-fakes';

function startMixer() {
  const clock = new FakeDeviceClock();
  const ambientAudio = new FakeAmbientAudio();
  const mixer = createSoundMixer({
    ambientAudio,
    clock,
    sourceBySound: { rain: 1, wind: 2, fan: 3 },
    lockScreenTitle: 'Sounds',
    mix: { rain: 5, wind: 2 },
    durationMs: 60_000,
  });
  mixer.play();
  const { loops } = ambientAudio;
  return {
    mixer,
    loops,
    listStates: () => loops.map(({ state }) => state),
    emitEventAfter(durationMs, event) {
      clock.advanceTime(durationMs);
      loops[0].onEvent(event);
    },
  };
}

describe('the sound mixer', () => {
  it('gives the lock screen controls to one loop', () => {
    expect(startMixer().loops.map(({ lockScreenTitle }) => lockScreenTitle)).toEqual(['Sounds', null]);
  });

  it('fades out before the sleep timer ends', () => {
    const { loops, emitEventAfter } = startMixer();
    emitEventAfter(50_000, 'progress');
    expect(loops[0].volume).toBe(0.5);
  });

  it('stops at the end of the sleep timer from a playback event alone', () => {
    const { listStates, emitEventAfter } = startMixer();
    emitEventAfter(60_000, 'progress');
    expect(listStates()).toEqual(['released', 'released']);
  });

  it('counts a new sleep timer from the present', () => {
    const { mixer, emitEventAfter } = startMixer();
    emitEventAfter(50_000, 'progress');
    mixer.setSleepTimer(300_000);
    expect(mixer.store.getState().endMs).toBe(350_000);
  });

  it('pauses every loop when the lock screen pauses one', () => {
    const { loops, emitEventAfter } = startMixer();
    emitEventAfter(1000, 'paused');
    expect(loops[1].state).toBe('paused');
  });

  it('does not count an interruption towards the sleep timer', () => {
    const { listStates, emitEventAfter } = startMixer();
    emitEventAfter(1000, 'paused');
    emitEventAfter(600_000, 'resumed');
    emitEventAfter(1000, 'progress');
    expect(listStates()).toEqual(['playing', 'playing']);
  });

  it('plays a sound that is added during playback', () => {
    const { mixer, loops } = startMixer();
    mixer.setLevel('fan', 5);
    expect(loops[2]).toMatchObject({ source: 3, state: 'playing', volume: 1 });
  });

  it('stays silent when a sound is added while paused', () => {
    const { mixer, listStates } = startMixer();
    mixer.pause();
    mixer.setLevel('fan', 5);
    expect(listStates()).toEqual(['paused', 'paused', 'paused']);
  });

  it('replaces every player on a retry after a failure', () => {
    const { mixer, loops, listStates } = startMixer();
    loops[1].onEvent('failed');
    mixer.play();
    expect(listStates()).toEqual(['released', 'released', 'playing', 'playing']);
  });
});
