import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table affirmations (
      language text not null,
      date date not null,
      category text not null,
      text text not null,
      primary key (language, date, category)
    )
  `.execute(database);
}
