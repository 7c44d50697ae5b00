import {
  addDaysToLocalDate,
  AFFIRMATION_CATEGORIES,
  countGraphemes,
  detectCrisis,
  getLocalDate,
  LANGUAGES,
  SCRIPT_BY_LANGUAGE,
  type Language,
} from '@wellness/domain';
import type { JobQueue } from '../../database/jobs.ts';
import { AiModelError } from '../../ports/ai-model.ts';
import type { ServerContext } from '../../server-context.ts';
import { identifyMessageLanguage } from '../chat/message-language.ts';
import { createOutputFilter } from '../chat/safety/output-filter.ts';
import type { AffirmationsTables } from './affirmations-tables.ts';

/** Fits the sky on Home. */
const MAX_GRAPHEME_COUNT = 90;

const GENERATION_QUEUE: JobQueue<Omit<AffirmationsTables['affirmations'], 'text'>> = {
  name: 'generate-affirmation',
  jobOptions: { retryLimit: 3, retryDelay: 600 },
};

export function isUsableAffirmation(text: string, language: Language): boolean {
  return (
    /^.*\p{L}.*$/u.test(text) &&
    countGraphemes(text) <= MAX_GRAPHEME_COUNT &&
    identifyMessageLanguage(text, language).script === SCRIPT_BY_LANGUAGE[language] &&
    createOutputFilter({ isAffirmation: true })(text) === null &&
    // The output filter expects text that addresses the user, whereas an affirmation is in the first person.
    detectCrisis(text, { isExamSeason: false }) === null
  );
}

/** When every attempt fails, phones show a bundled affirmation for that day. */
export function registerAffirmationJobs({
  database,
  jobs,
  clock,
  aiModel,
}: Pick<ServerContext, 'database' | 'jobs' | 'clock' | 'aiModel'>): void {
  jobs.registerWorker(GENERATION_QUEUE, async ({ date, language, category }) => {
    const text = (await aiModel.generateAffirmation({ language, category })).replace(/^["“]|["”]$/g, '');
    if (!isUsableAffirmation(text, language)) throw new AiModelError('invalid_output');
    await database
      .insertInto('affirmations')
      .values({ date, language, category, text })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

  // At this hour the next UTC date has not begun anywhere, so no user's affirmation changes during their day.
  jobs.registerCronJob('schedule-affirmations', '15 0 * * *', async () => {
    const today = getLocalDate(clock.getCurrentTime(), 'UTC');
    const date = addDaysToLocalDate(today, 1);
    await database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('affirmations').where('date', '<', addDaysToLocalDate(today, -1)).execute();
      for (const language of LANGUAGES) {
        for (const category of AFFIRMATION_CATEGORIES) {
          await jobs.enqueueJob(transaction, GENERATION_QUEUE, { date, language, category });
        }
      }
    });
  });
}
