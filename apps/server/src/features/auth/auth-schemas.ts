import {
  COUNTRY_CODES,
  DATA_CONSENT_VERSION,
  US_SUBDIVISION_CODES,
  type CodeRequest,
  type PinResetRequest,
  type PinSignInRequest,
  type SignInRequest,
  type SignUpProfile,
  type SignUpRequest,
} from '@wellness/domain';
import Joi from 'joi';
import { createNameSchema, languageSchema, timeZoneSchema, typedInputSchema } from '../../http/schemas.ts';
import { displayNameSchema } from '../account/account-schemas.ts';

const deviceNameSchema = createNameSchema(200);
export const tokenSchema = Joi.string().max(4096);

const profileSchema = Joi.object<SignUpProfile, true>({
  displayName: displayNameSchema,
  role: Joi.string().valid('youth', 'supporter'),
  birthYear: Joi.number().integer().min(1900),
  birthMonth: Joi.number().integer().min(1).max(12),
  countryCode: Joi.string().valid(...COUNTRY_CODES),
  subdivisionCode: Joi.string().when('countryCode', {
    is: 'US',
    then: Joi.valid(...US_SUBDIVISION_CODES),
    otherwise: Joi.valid(null),
  }),
  timeZone: timeZoneSchema,
  language: languageSchema,
});

export const codeRequestSchema = Joi.object<CodeRequest, true>({ email: typedInputSchema, language: languageSchema });

export const signInRequestSchema = Joi.object<SignInRequest, true>({
  email: typedInputSchema,
  code: typedInputSchema,
  deviceName: deviceNameSchema,
});

export const pinSignInRequestSchema = Joi.object<PinSignInRequest, true>({
  pinToken: tokenSchema,
  pin: typedInputSchema,
  deviceName: deviceNameSchema,
});

export const pinResetRequestSchema = Joi.object<PinResetRequest, true>({
  pinToken: tokenSchema,
  deviceName: deviceNameSchema,
});

export const signUpRequestSchema = Joi.object<SignUpRequest, true>({
  signUpToken: tokenSchema,
  profile: profileSchema,
  dataConsentVersion: Joi.number().valid(DATA_CONSENT_VERSION),
  deviceName: deviceNameSchema,
});

export const refreshRequestSchema = Joi.object<{ refreshToken: string }, true>({ refreshToken: tokenSchema });
