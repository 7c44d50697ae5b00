import {
  SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT,
  SAFETY_PLAN_STEP_MAX_ITEM_COUNT,
  type SafetyPlan,
} from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';

const stepSchema = Joi.array()
  .max(SAFETY_PLAN_STEP_MAX_ITEM_COUNT)
  .items(createTextSchema(SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT).optional());

export const safetyPlanSchema = Joi.object<SafetyPlan, true>({
  warningSigns: stepSchema,
  copingStrategies: stepSchema,
  distractions: stepSchema,
  supportPeople: stepSchema,
  professionals: stepSchema,
  environmentSteps: stepSchema,
  reasonsForLiving: stepSchema,
});
