import { ConfigError } from './environment.ts';

/** Reports invalid configuration as one line, without a stack trace. */
export async function runEntryPoint(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
