import { PREFERENCE_MAX_JSON_LENGTH, type PreferenceData } from '@wellness/domain';
import Joi from 'joi';

export const preferenceSchema = Joi.object<PreferenceData>({
  value: Joi.any().custom((value: unknown, helpers) =>
    JSON.stringify(value).length <= PREFERENCE_MAX_JSON_LENGTH ? value : helpers.error('any.invalid'),
  ),
});
