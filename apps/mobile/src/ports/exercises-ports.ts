import type { Language } from '@wellness/domain';
import type { AnimationObject } from 'lottie-react-native';
import type { ComponentType } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

export interface SpeechSynthesizer {
  /** Replaces the current utterance. Resolves when text has ended or was stopped. */
  speakText(text: string, language: Language): Promise<'ended' | 'failed'>;
  stopSpeaking(): void;
}

/**
 * 'resumed' and 'paused' also report the lock screen controls and interruptions such as a call.
 * 'progress' repeats during playback, also while the phone is locked and JavaScript timers are suspended.
 */
export type AudioLoopEvent = 'resumed' | 'paused' | 'progress' | 'failed';

export interface AudioLoop {
  play(): void;
  pause(): void;
  /** volume is from 0 to 1. */
  setVolume(volume: number): void;
  release(): void;
}

export interface AudioLoopOptions {
  /** An imported audio file. */
  source: number;
  /** One loop of a mix owns the lock screen controls. The others pass null. */
  lockScreenTitle: string | null;
  onEvent: (event: AudioLoopEvent) => void;
}

export interface AmbientAudio {
  /** The loop starts paused. Once played, it continues in the background. */
  createLoop(options: AudioLoopOptions): AudioLoop;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export interface ProgressAnimationProps {
  source: AnimationObject;
  /** From 0 at the first frame to 1 at the last. */
  progress: DerivedValue<number>;
}

export interface ExercisesPorts {
  speechSynthesizer: SpeechSynthesizer;
  ambientAudio: AmbientAudio;
  screenWakeLock: ScreenWakeLock;
  /** Fills its parent with one frame of a Lottie animation. */
  ProgressAnimation: ComponentType<ProgressAnimationProps>;
}
