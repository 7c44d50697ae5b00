import { EXERCISE_SESSION_MAX_SECONDS, type ExerciseSession } from '@wellness/domain';
import Joi from 'joi';

export const exerciseSessionSchema = Joi.object<ExerciseSession, true>({
  // Not limited to the catalogue, because a phone can be newer than the server.
  exerciseId: Joi.string().max(64),
  seconds: Joi.number().integer().min(0).max(EXERCISE_SESSION_MAX_SECONDS),
});
