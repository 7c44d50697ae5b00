import type { SupportersPorts } from '../../src/ports/supporters-ports';

export function createFakeSupportersPorts() {
  const linkSharer = {
    sharedTexts: [] as string[],
    shareText(text: string) {
      linkSharer.sharedTexts.push(text);
      return Promise.resolve('opened' as const);
    },
  };
  return { linkSharer } satisfies SupportersPorts;
}
