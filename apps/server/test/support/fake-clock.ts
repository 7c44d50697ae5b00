import type { Clock } from '@wellness/domain';

export class FakeClock implements Clock {
  #timeMs: number;

  constructor(time: Date | string) {
    this.#timeMs = new Date(time).getTime();
  }

  getCurrentTime() {
    return new Date(this.#timeMs);
  }

  setTime(time: Date | string) {
    this.#timeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number) {
    this.#timeMs += durationMs;
  }
}
