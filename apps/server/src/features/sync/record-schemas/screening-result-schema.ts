import { SCREENING_TOOLS, type ScreeningResult } from '@wellness/domain';
import Joi from 'joi';

export const screeningResultSchema = Joi.object<ScreeningResult, true>({
  tool: Joi.string().valid(...SCREENING_TOOLS),
  answers: Joi.array().max(10).items(Joi.number().integer().min(0).max(5).allow(null)),
  score: Joi.number().integer().min(0).max(100),
  band: Joi.string().max(64),
});
