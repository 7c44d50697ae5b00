import { randomUUID } from 'node:crypto';
import type { Clock } from '@wellness/domain';
import type { Notifier } from '../../ports/notifier.ts';

export function createNotifier(clock: Clock): Notifier {
  return {
    async notifyUser(transaction, { userId, kind, subjectId }) {
      await transaction
        .insertInto('notifications')
        .values({ id: randomUUID(), userId, kind, subjectId, createdAt: clock.getCurrentTime() })
        .execute();
    },
  };
}
