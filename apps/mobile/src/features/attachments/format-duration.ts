import { SECOND_MS } from '@wellness/domain';

/** As m:ss. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
