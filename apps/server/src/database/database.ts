import type { Kysely } from 'kysely';
import type { AccountTables } from '../features/account/account-tables.ts';
import type { AffirmationsTables } from '../features/affirmations/affirmations-tables.ts';
import type { AppLockTables } from '../features/app-lock/app-lock-tables.ts';
import type { AttachmentsTables } from '../features/attachments/attachments-tables.ts';
import type { AuthTables } from '../features/auth/auth-tables.ts';
import type { ChatTables } from '../features/chat/chat-tables.ts';
import type { ConsentTables } from '../features/consent/consent-tables.ts';
import type { ContactsTables } from '../features/contacts/contacts-tables.ts';
import type { CrisisTables } from '../features/crisis/crisis-tables.ts';
import type { DeletionTables } from '../features/deletion/deletion-tables.ts';
import type { InvitesTables } from '../features/invites/invites-tables.ts';
import type { NotificationsTables } from '../features/notifications/notifications-tables.ts';
import type { ParentsTables } from '../features/parents/parents-tables.ts';
import type { PremiumTables } from '../features/premium/premium-tables.ts';
import type { SharedBooksTables } from '../features/shared-books/shared-books-tables.ts';
import type { SupportersTables } from '../features/supporters/supporters-tables.ts';
import type { SyncTables } from '../features/sync/sync-tables.ts';
import type { CoreTables } from './core-tables.ts';

export interface Database
  extends
    CoreTables,
    AccountTables,
    AffirmationsTables,
    AppLockTables,
    AttachmentsTables,
    AuthTables,
    ChatTables,
    ConsentTables,
    ContactsTables,
    CrisisTables,
    DeletionTables,
    InvitesTables,
    NotificationsTables,
    ParentsTables,
    PremiumTables,
    SharedBooksTables,
    SupportersTables,
    SyncTables {}

/** The connection pool or an open transaction. It cannot start a transaction, since PostgreSQL does not nest them. */
export type Executor = Omit<Kysely<Database>, 'transaction' | 'startTransaction' | 'connection' | 'destroy'>;
