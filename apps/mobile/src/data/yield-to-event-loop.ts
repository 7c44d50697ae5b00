/** Lets touches and rendering run during long work, so that the help button always responds. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
