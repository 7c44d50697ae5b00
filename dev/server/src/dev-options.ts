import { parseArgs } from 'node:util';
import { ConfigError } from '@wellness/server/src/config/environment.ts';
import { findLanAddress } from './network.ts';

const USAGE = 'Usage: npm run dev -- [--lan] [--port-offset 0..9999] [--database-prefix NAME]';

interface DevOptions {
  ports: Record<'inbox' | 'in' | 'eu' | 'us' | 'mobile' | 'preview', number>;
  lanAddress: string | undefined;
  databaseNamePrefix: string;
}

function parseFlags(commandArguments: string[]) {
  try {
    return parseArgs({
      args: commandArguments,
      options: {
        lan: { type: 'boolean', default: false },
        'port-offset': { type: 'string', default: '0' },
        'database-prefix': { type: 'string', default: 'wellness_dev' },
      },
    }).values;
  } catch {
    throw new ConfigError(USAGE);
  }
}

export function parseDevOptions(commandArguments: string[]): DevOptions {
  const flags = parseFlags(commandArguments);
  if (!/^\d{1,4}$/.test(flags['port-offset']) || !/^\w{1,60}$/.test(flags['database-prefix'])) {
    throw new ConfigError(USAGE);
  }
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  if (flags.lan && lanAddress === undefined) {
    throw new ConfigError("--lan found no network address. Connect this computer to the phone's network.");
  }

  const offset = Number(flags['port-offset']);
  return {
    ports: {
      inbox: 4000 + offset,
      in: 4001 + offset,
      eu: 4002 + offset,
      us: 4003 + offset,
      mobile: 8081 + offset,
      preview: 8082 + offset,
    },
    lanAddress,
    databaseNamePrefix: flags['database-prefix'],
  };
}
