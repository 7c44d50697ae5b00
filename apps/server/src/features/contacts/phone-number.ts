import { getDialString, type CountryCode } from '@wellness/domain';
import { parsePhoneNumberFromString, parsePhoneNumberWithError, type NumberType } from 'libphonenumber-js/max';
import { AppError } from '../../app-error.ts';

/** North American numbers do not reveal whether they are mobile. */
const MOBILE_TYPES: NumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Returns typedText in E.164 format. countryCode applies to a number in national format. */
export function requireMobileNumber(typedText: string, countryCode: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(getDialString(typedText), countryCode);
  if (!phoneNumber?.isValid()) throw new AppError('phone_number_invalid', 'phoneNumber is not a valid number');
  if (!MOBILE_TYPES.includes(phoneNumber.getType())) {
    throw new AppError('phone_number_not_mobile', 'phoneNumber is not a mobile number');
  }
  return phoneNumber.number;
}

/** Groups the digits of an E.164 number for display. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberWithError(phoneNumber).formatInternational();
}
