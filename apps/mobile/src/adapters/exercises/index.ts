import type { ExercisesPorts } from '../../ports/exercises-ports';
import { nativeAmbientAudio } from './native-ambient-audio';
import { NativeProgressAnimation } from './native-progress-animation';
import { createNativeScreenWakeLock } from './native-screen-wake-lock';
import { createNativeSpeechSynthesizer } from './native-speech-synthesizer';

export function createNativeExercisesPorts(): ExercisesPorts {
  return {
    speechSynthesizer: createNativeSpeechSynthesizer(),
    ambientAudio: nativeAmbientAudio,
    screenWakeLock: createNativeScreenWakeLock(),
    ProgressAnimation: NativeProgressAnimation,
  };
}
