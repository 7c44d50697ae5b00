import { getInstantOfLocalTime, type LocalDate } from '@wellness/domain';
import { InvalidArgumentError, type Command } from 'commander';
import Joi from 'joi';
import { formatAccessCode, insertAccessCode, listAccessCodes } from '../features/premium/access-code-repository.ts';
import { getAccessCodeStatus, revokeAccessCode } from '../features/premium/access-code-service.ts';
import { createNameSchema, localDateSchema, timeZoneSchema } from '../http/schemas.ts';
import type { AdminContext } from './admin-context.ts';

const SCHOOL_NAME_MAX_GRAPHEME_COUNT = 120;
const MAX_SEAT_COUNT = 1_000_000;

interface CreateOptions {
  school: string;
  seats: number;
  expires: LocalDate;
  timeZone: string;
}

function createOptionParser<Value>(schema: Joi.Schema<Value>, expectedValue: string): (text: string) => Value {
  return (text) => {
    const result = schema.validate(text);
    if (result.error) throw new InvalidArgumentError(`Expected ${expectedValue}.`);
    return result.value;
  };
}

const parseSchoolName = createOptionParser<string>(
  createNameSchema(SCHOOL_NAME_MAX_GRAPHEME_COUNT),
  `1 to ${SCHOOL_NAME_MAX_GRAPHEME_COUNT} characters`,
);
const parseSeatCount = createOptionParser<number>(
  Joi.number().integer().min(1).max(MAX_SEAT_COUNT),
  `an integer from 1 to ${MAX_SEAT_COUNT}`,
);
const parseLocalDate = createOptionParser<LocalDate>(localDateSchema, 'a date as YYYY-MM-DD');
const parseTimeZone = createOptionParser<string>(timeZoneSchema, 'an IANA time zone');

export function registerAccessCodesCommands(program: Command, context: AdminContext): void {
  const { clock, database, region, writeLine } = context;
  const command = program.command('access-codes').description('Manage the codes that give a school Premium');

  command
    .command('create')
    .description('Create a code and print it')
    .requiredOption('--school <name>', 'the name that students see', parseSchoolName)
    .requiredOption('--seats <count>', 'how many accounts can redeem the code', parseSeatCount)
    .requiredOption('--expires <date>', 'the last day of Premium, as YYYY-MM-DD', parseLocalDate)
    .option('--time-zone <name>', 'the IANA time zone in which that day ends', parseTimeZone, 'UTC')
    .action(async ({ school, seats, expires, timeZone }: CreateOptions) => {
      const expiresAt = getInstantOfLocalTime(expires, timeZone, 23, 59);
      if (expiresAt <= clock.getCurrentTime()) command.error(`error: --expires ${expires} is in the past`);
      const { code } = await insertAccessCode(database, { schoolName: school, seatCount: seats, expiresAt });
      writeLine(formatAccessCode(code));
    });

  command
    .command('list')
    .description('Print every code with its seat totals, tab-separated')
    .action(async () => {
      writeLine(['code', 'status', 'seats', 'expires', 'school'].join('\t'));
      for (const accessCode of await listAccessCodes(database)) {
        const { code, usedSeatCount, seatCount, expiresAt, schoolName } = accessCode;
        const status = getAccessCodeStatus(accessCode, clock.getCurrentTime());
        const seats = `${usedSeatCount}/${seatCount}`;
        writeLine([formatAccessCode(code), status, seats, expiresAt.toISOString(), schoolName].join('\t'));
      }
    });

  command
    .command('revoke <code>')
    .description('Stop a code and end the Premium that it granted')
    .action(async (code: string) => {
      if (!(await revokeAccessCode(context, code)))
        command.error(`error: code=${code} does not exist in region=${region}`);
      writeLine(`Revoked ${code}`);
    });
}
