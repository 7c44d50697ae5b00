/** A cryptographically secure generator. */
export interface RandomSource {
  /** Returns a version 4 UUID. */
  generateId(): string;
  generateBytes(byteCount: number): Uint8Array;
}
