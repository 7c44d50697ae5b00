import { scoreScreening, SCREENING_TOOLS, type ScreeningResult } from '@wellness/domain';
import Joi from 'joi';

/** Joi reports an exception, here or in scoreScreening, as a validation error. */
function verifyScore(result: ScreeningResult): ScreeningResult {
  const { score, band } = scoreScreening(result.tool, result.answers);
  if (result.score !== score || result.band !== band) throw new RangeError('score and band must match answers');
  return result;
}

export const screeningResultSchema = Joi.object<ScreeningResult>({
  tool: Joi.string().valid(...SCREENING_TOOLS),
  answers: Joi.array(),
  score: Joi.number().allow(null),
  band: Joi.string(),
}).custom(verifyScore);
