import { SECOND_MS, type Clock } from '@wellness/domain';
import { sql } from 'kysely';
import { AppError } from '../app-error.ts';
import type { ContentCipher } from './content-cipher.ts';
import type { Executor } from './database.ts';

/** A fixed window that starts at the first use of a key. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one use by key, or rejects with rate_limited. A rollback of executor undoes the count. */
  consumeQuota(executor: Executor, limit: RateLimit, key: string): Promise<void>;
  /** Undoes one consumeQuota call. */
  refundQuota(executor: Executor, limit: RateLimit, key: string): Promise<void>;
  deleteExpiredCounters(executor: Executor): Promise<void>;
}

export function createRateLimiter(contentCipher: ContentCipher, clock: Clock): RateLimiter {
  // Keys are e-mail addresses, IP addresses and user ids, so only their hashes are stored.
  const hashKey = (limit: RateLimit, key: string) => contentCipher.computeKeyedHash(`rate-limit:${limit.name}`, key);

  return {
    async consumeQuota(executor, limit, key) {
      const now = clock.getCurrentTime();
      const keyHash = hashKey(limit, key);
      const isExpired = sql<boolean>`rate_limit_counters.expires_at <= ${now}`;
      const { numInsertedOrUpdatedRows } = await executor
        .insertInto('rateLimitCounters')
        .values({ keyHash, count: 1, expiresAt: new Date(now.getTime() + limit.windowMs) })
        .onConflict((conflict) =>
          conflict
            .column('keyHash')
            .doUpdateSet({
              count: sql`case when ${isExpired} then 1 else rate_limit_counters.count + 1 end`,
              expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
            })
            .where((builder) => builder.or([isExpired, builder('rateLimitCounters.count', '<', limit.maxCount)])),
        )
        .executeTakeFirstOrThrow();
      if (numInsertedOrUpdatedRows === 1n) return;

      const counter = await executor
        .selectFrom('rateLimitCounters')
        .select('expiresAt')
        .where('keyHash', '=', keyHash)
        .executeTakeFirst();
      throw new AppError('rate_limited', `Rate limit ${limit.name} exceeded: maxCount=${limit.maxCount}`, {
        retryAfterSeconds: counter && Math.ceil((counter.expiresAt.getTime() - now.getTime()) / SECOND_MS),
      });
    },

    async refundQuota(executor, limit, key) {
      await executor
        .updateTable('rateLimitCounters')
        .set((builder) => ({ count: builder('count', '-', 1) }))
        .where('keyHash', '=', hashKey(limit, key))
        .where('count', '>', 0)
        .execute();
    },

    async deleteExpiredCounters(executor) {
      await executor.deleteFrom('rateLimitCounters').where('expiresAt', '<=', clock.getCurrentTime()).execute();
    },
  };
}
