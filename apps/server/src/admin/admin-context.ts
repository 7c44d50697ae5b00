import type { ServerContext } from '../server-context.ts';

export interface AdminContext extends Pick<
  ServerContext,
  'region' | 'database' | 'contentCipher' | 'clock' | 'entitlements'
> {
  writeLine: (line: string) => void;
}
