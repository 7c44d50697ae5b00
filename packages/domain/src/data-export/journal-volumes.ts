import type { LocalDate, LocalDateRange } from '../time/index.ts';

/** One PDF is one HTML string with its photos inlined, which a cheap phone must be able to hold and lay out. */
const VOLUME_LIMITS = { entryCount: 400, textLength: 400_000, imageByteCount: 12 * 1024 ** 2 };

/** A day is divided between volumes only when it would take a volume beyond this multiple of a limit. */
const SAME_DAY_MAX_LOAD = 1.5;

export interface JournalVolumeEntry {
  id: string;
  localDate: LocalDate;
  textLength: number;
  imageByteCount: number;
}

export interface JournalVolume extends LocalDateRange {
  recordIds: string[];
  textLength: number;
  imageByteCount: number;
}

function canAppendEntry(volume: JournalVolume, entry: JournalVolumeEntry): boolean {
  const load = Math.max(
    (volume.recordIds.length + 1) / VOLUME_LIMITS.entryCount,
    (volume.textLength + entry.textLength) / VOLUME_LIMITS.textLength,
    (volume.imageByteCount + entry.imageByteCount) / VOLUME_LIMITS.imageByteCount,
  );
  return load <= (entry.localDate === volume.to ? SAME_DAY_MAX_LOAD : 1);
}

/** entries must be in date order. Each volume becomes one PDF. */
export function splitJournalVolumes(entries: readonly JournalVolumeEntry[]): JournalVolume[] {
  const volumes: JournalVolume[] = [];
  for (const entry of entries) {
    const { id, localDate, textLength, imageByteCount } = entry;
    const volume = volumes.at(-1);
    if (volume && canAppendEntry(volume, entry)) {
      volume.to = localDate;
      volume.recordIds.push(id);
      volume.textLength += textLength;
      volume.imageByteCount += imageByteCount;
    } else {
      volumes.push({ from: localDate, to: localDate, recordIds: [id], textLength, imageByteCount });
    }
  }
  return volumes;
}
