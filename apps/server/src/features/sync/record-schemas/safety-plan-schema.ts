import {
  SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT,
  SAFETY_PLAN_PHONE_NUMBER_PATTERN,
  SAFETY_PLAN_SECTION_MAX_ITEM_COUNT,
  type SafetyPlan,
  type SafetyPlanItem,
} from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';

const textSchema = createTextSchema(SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT);

const itemSchema = Joi.object<SafetyPlanItem, true>({
  id: Joi.string().max(128),
  text: textSchema,
  phoneNumber: Joi.string().pattern(SAFETY_PLAN_PHONE_NUMBER_PATTERN).optional(),
  authorName: textSchema.optional(),
});

const sectionSchema = Joi.array().max(SAFETY_PLAN_SECTION_MAX_ITEM_COUNT).items(itemSchema.optional());

export const safetyPlanSchema = Joi.object<SafetyPlan, true>({
  warningSigns: sectionSchema,
  copingStrategies: sectionSchema,
  distractions: sectionSchema,
  supportPeople: sectionSchema,
  professionals: sectionSchema,
  environmentSteps: sectionSchema,
  reasonsForLiving: sectionSchema,
});
