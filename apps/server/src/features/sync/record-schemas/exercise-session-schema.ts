import type { ExerciseSession } from '@wellness/domain';
import Joi from 'joi';

export const exerciseSessionSchema = Joi.object<ExerciseSession, true>({
  exerciseId: Joi.string().max(64),
  seconds: Joi.number().integer().min(0),
});
