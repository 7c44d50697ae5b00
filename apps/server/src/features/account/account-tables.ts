import type { AccountState, CountryCode, Language, Role, SubdivisionCode } from '@wellness/domain';

interface UserTable {
  id: string;
  emailHash: Buffer;
  encryptedEmail: Buffer;
  encryptedDisplayName: Buffer;
  role: Role;
  state: AccountState;
  birthYear: number | null;
  birthMonth: number | null;
  countryCode: CountryCode;
  subdivisionCode: SubdivisionCode | null;
  timeZone: string;
  language: Language;
  dataConsentVersion: number;
  dataConsentedAt: Date;
  createdAt: Date;
  deletedAt: Date | null;
  pinId: string | null;
  pinHash: Buffer | null;
  pinResetAt: Date | null;
}

export interface AccountTables {
  users: UserTable;
}
