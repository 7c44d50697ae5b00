import { sql, type Kysely } from 'kysely';
import { REQUEST_ROLE } from '../user-transaction.ts';

// storeAndCountMessage in daily-limit.ts calls this function and documents it.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function store_and_count_chat_message(
      sender uuid, message_id uuid, content bytea, timer_start_time timestamptz, has_reminder boolean,
      send_time timestamptz, max_count integer, next_reset_time timestamptz
    ) returns table (message chat_messages, usage chat_usage) language plpgsql set role = ${REQUEST_ROLE}
    as $$ begin
      perform set_config('app.user_id', sender::text, true);

      -- For a retry, the update changes nothing. It locks the row against an overlapping attempt.
      insert into chat_messages (user_id, id, encrypted_content, break_timer_started_at, has_break_reminder, created_at)
      values (sender, message_id, content, timer_start_time, has_reminder, send_time)
      on conflict (user_id, id) do update set created_at = chat_messages.created_at
      returning * into message;

      if max_count is not null and message.counted_until is null and message.encrypted_reply is null
        and not exists (select from crisis_events where user_id = sender and window_ends_at > send_time)
      then
        insert into chat_usage as stored (user_id, message_count, resets_at)
        values (sender, 1, next_reset_time)
        on conflict (user_id) do update set
          message_count = case when stored.resets_at > send_time then stored.message_count + 1 else 1 end,
          resets_at = case when stored.resets_at > send_time then stored.resets_at else next_reset_time end
        returning * into usage;
        if usage.message_count > max_count then raise program_limit_exceeded; end if;

        update chat_messages set counted_until = usage.resets_at where user_id = sender and id = message_id
        returning * into message;
      end if;
      return next;
    exception when program_limit_exceeded then
      -- The handler undoes every change of this call.
      return;
    end $$
  `.execute(database);
}
