import type {
  AmbientAudio,
  AudioLoop,
  AudioLoopOptions,
  ExercisesPorts,
  ScreenWakeLock,
  SpeechSynthesizer,
} from '../../src/ports/exercises-ports';

class FakeAudioLoop implements AudioLoop {
  state: 'paused' | 'playing' | 'released' = 'paused';
  volume = 1;

  play(): void {
    this.state = 'playing';
  }

  pause(): void {
    this.state = 'paused';
  }

  setVolume(volume: number): void {
    this.volume = volume;
  }

  release(): void {
    this.state = 'released';
  }
}

export class FakeAmbientAudio implements AmbientAudio {
  readonly loops: (FakeAudioLoop & AudioLoopOptions)[] = [];

  createLoop(options: AudioLoopOptions): AudioLoop {
    const loop = Object.assign(new FakeAudioLoop(), options);
    this.loops.push(loop);
    return loop;
  }
}

class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  isSpeaking = false;

  async speakText(text: string): Promise<'ended'> {
    this.spokenTexts.push(text);
    this.isSpeaking = true;
    return 'ended';
  }

  stopSpeaking(): void {
    this.isSpeaking = false;
  }
}

class FakeScreenWakeLock implements ScreenWakeLock {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount++;
    return () => this.lockCount--;
  }
}

export function createFakeExercisesPorts() {
  return {
    speechSynthesizer: new FakeSpeechSynthesizer(),
    ambientAudio: new FakeAmbientAudio(),
    screenWakeLock: new FakeScreenWakeLock(),
    ProgressAnimation: () => null,
  } satisfies ExercisesPorts;
}
