import type { Clock } from '@wellness/domain';
import type { MessageStore } from '../inbox/message-store.ts';

export interface FakeOptions {
  clock: Clock;
  inbox: MessageStore;
  /** For the files of one region. It may not exist yet. */
  dataDirectory: string;
}
