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
      const { numAffectedRows } = await sql`
        insert into rate_limit_counters as stored (key_hash, count, expires_at)
        values (${keyHash}, 1, ${new Date(now.getTime() + limit.windowMs)})
        on conflict (key_hash) do update set
          count = case when stored.expires_at <= ${now} then 1 else stored.count + 1 end,
          expires_at = case when stored.expires_at <= ${now} then excluded.expires_at else stored.expires_at end
        where stored.expires_at <= ${now} or stored.count < ${limit.maxCount}
      `.execute(executor);
      if (numAffectedRows === 1n) return;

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
