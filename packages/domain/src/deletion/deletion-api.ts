import type { Account } from '../account/index.ts';
import type { PinConfirmation } from '../app-lock/index.ts';

/** delete can be undone until the restore deadline. erase purges at once. */
export const DELETION_MODES = ['delete', 'erase'] as const;
export type DeletionMode = (typeof DELETION_MODES)[number];

export interface DeletionRequest extends PinConfirmation {
  mode: DeletionMode;
}

export interface DeletionApi {
  'POST /v1/account/deletion': { body: DeletionRequest; response: void };
  'POST /v1/account/restoration': { body: PinConfirmation; response: Account };
}

export const DELETION_ERROR_STATUS = { restore_deadline_passed: 410 } as const;
