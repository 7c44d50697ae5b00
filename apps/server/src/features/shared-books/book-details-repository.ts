import type { BookDetails } from '@wellness/domain';
import type { ContentCipher } from '../../database/content-cipher.ts';
import type { Executor } from '../../database/database.ts';

export async function loadBookDetails(
  executor: Executor,
  contentCipher: ContentCipher,
  bookId: string,
): Promise<BookDetails> {
  const row = await executor
    .selectFrom('bookDetails')
    .selectAll()
    .where('bookId', '=', bookId)
    .executeTakeFirstOrThrow();
  const dataKey = await contentCipher.loadDataKey(executor, bookId);
  return dataKey.decryptJson<BookDetails>(bookId, row.encryptedContent);
}

export async function upsertBookDetails(
  executor: Executor,
  contentCipher: ContentCipher,
  bookId: string,
  details: BookDetails,
): Promise<void> {
  const dataKey = await contentCipher.loadDataKey(executor, bookId);
  const encryptedContent = dataKey.encryptJson(bookId, details);
  await executor
    .insertInto('bookDetails')
    .values({ bookId, encryptedContent })
    .onConflict((conflict) => conflict.column('bookId').doUpdateSet({ encryptedContent }))
    .execute();
}
