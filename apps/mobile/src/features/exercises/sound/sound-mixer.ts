import {
  AMBIENT_SOUNDS,
  getSoundVolume,
  getStopwatchElapsedMs,
  isStopwatchRunning,
  pauseStopwatch,
  resumeStopwatch,
  SECOND_MS,
  ZERO_STOPWATCH,
  type AmbientSound,
  type Clock,
  type SoundMix,
  type Stopwatch,
} from '@wellness/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AmbientAudio, AudioLoop, AudioLoopEvent } from '../../../ports/exercises-ports';

export interface SoundMixerState {
  mix: SoundMix;
  /** Runs while the mix is audible. */
  stopwatch: Stopwatch;
  /** The stopwatch time at which the sleep timer stops the mix. */
  endMs: number;
  hasFailed: boolean;
}

export interface SoundMixer {
  store: StoreApi<SoundMixerState>;
  play: () => void;
  pause: () => void;
  /** Frees the players. A later play creates them again. */
  release: () => void;
  setLevel: (sound: AmbientSound, level: number) => void;
  setSleepTimer: (remainingMs: number) => void;
}

interface SoundMixerOptions {
  ambientAudio: AmbientAudio;
  clock: Clock;
  sourceBySound: Record<AmbientSound, number>;
  lockScreenTitle: string;
  mix: SoundMix;
  durationMs: number;
}

/** Holds no React state and no JavaScript timer, because neither is reliable while the phone is locked. */
export function createSoundMixer({
  ambientAudio,
  clock,
  sourceBySound,
  lockScreenTitle,
  mix,
  durationMs,
}: SoundMixerOptions): SoundMixer {
  const store = createStore<SoundMixerState>(() => ({
    mix,
    stopwatch: ZERO_STOPWATCH,
    endMs: durationMs,
    hasFailed: false,
  }));
  // The first loop is primary: it owns the lock screen controls, and keeps running at volume 0 if it is turned off.
  const loopBySound = new Map<AmbientSound, AudioLoop>();
  const listLoops = () => [...loopBySound.values()];
  const getElapsedMs = () => getStopwatchElapsedMs(store.getState().stopwatch, clock.getCurrentTime());
  const getRemainingMs = () => store.getState().endMs - getElapsedMs();

  function setPlayback(isPlaying: boolean, loops: AudioLoop[]): void {
    const updateStopwatch = isPlaying ? resumeStopwatch : pauseStopwatch;
    store.setState({ stopwatch: updateStopwatch(store.getState().stopwatch, clock.getCurrentTime()) });
    loops.forEach((loop) => (isPlaying ? loop.play() : loop.pause()));
  }

  function releaseLoops(): void {
    setPlayback(false, []);
    loopBySound.forEach((loop) => loop.release());
    loopBySound.clear();
  }

  function applyVolumes(): void {
    loopBySound.forEach((loop, sound) =>
      loop.setVolume(getSoundVolume(store.getState().mix[sound] ?? 0, getRemainingMs())),
    );
  }

  function handleEvent(event: AudioLoopEvent, isPrimary: boolean): void {
    if (event === 'failed') {
      releaseLoops();
      store.setState({ hasFailed: true });
    } else if (event === 'progress') {
      if (getRemainingMs() <= 0) releaseLoops();
      else if (isPrimary) applyVolumes();
    } else if (isPrimary) {
      setPlayback(event === 'resumed', listLoops().slice(1));
    }
  }

  /** Returns the loops that it created. */
  function createMissingLoops(): AudioLoop[] {
    const missingSounds = AMBIENT_SOUNDS.filter((sound) => store.getState().mix[sound] && !loopBySound.has(sound));
    const loops = missingSounds.map((sound) => {
      const isPrimary = loopBySound.size === 0;
      const loop = ambientAudio.createLoop({
        source: sourceBySound[sound],
        lockScreenTitle: isPrimary ? lockScreenTitle : null,
        onEvent: (event) => handleEvent(event, isPrimary),
      });
      loopBySound.set(sound, loop);
      return loop;
    });
    applyVolumes();
    return loops;
  }

  return {
    store,
    play() {
      store.setState({ hasFailed: false });
      createMissingLoops();
      setPlayback(true, listLoops());
    },
    pause: () => setPlayback(false, listLoops()),
    release: releaseLoops,
    setLevel(sound, level) {
      store.setState({ mix: { ...store.getState().mix, [sound]: level } });
      const newLoops = createMissingLoops();
      if (isStopwatchRunning(store.getState().stopwatch)) newLoops.forEach((loop) => loop.play());
    },
    setSleepTimer(remainingMs) {
      store.setState({ endMs: Math.floor(getElapsedMs() / SECOND_MS) * SECOND_MS + remainingMs });
      applyVolumes();
    },
  };
}
