import { yieldToEventLoop } from '../../../data/yield-to-event-loop';

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/**
 * Yields to the event loop between slices, so that typing and the help button respond. Rejects once signal aborts.
 * Raise itemsPerClockRead when reading the clock costs as much as visitItem.
 */
export async function visitInTimeSlices<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  visitItem: (item: Item) => void,
  { itemsPerClockRead = 1 } = {},
): Promise<void> {
  let deadline = performance.now() + SLICE_DURATION_MS;
  let visitedCount = 0;
  for (const item of items) {
    if (visitedCount % itemsPerClockRead === 0 && performance.now() >= deadline) {
      await yieldToEventLoop();
      if (signal.aborted) throw new Error('signal was aborted before every item was visited');
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
    visitedCount += 1;
  }
}
