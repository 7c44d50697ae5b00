import { sql, type Kysely } from 'kysely';
import { REQUEST_ROLE } from '../user-transaction.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The role and the user are set as in runUserTransaction, so row-level security checks every row.
  await sql`
    create function list_chat_messages_before(sender uuid, message_id uuid, max_count integer)
    returns setof chat_messages language plpgsql set role = ${REQUEST_ROLE}
    as $$ begin
      perform set_config('app.user_id', sender::text, true);
      return query
        select * from chat_messages
        where user_id = sender
          and sequence < all (select sequence from chat_messages where user_id = sender and id = message_id)
        order by sequence desc
        limit max_count;
    end $$
  `.execute(database);
}
