const VISIBLE_DIGIT_COUNT = 4;
/** Lists the E.164 calling codes of one and two digits. Every other code has three. */
const CALLING_CODE_PATTERN = /^\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** Keeps the calling code and the last digits of phoneNumber, which is in E.164 format. */
export function maskPhoneNumber(phoneNumber: string): string {
  const callingCode = CALLING_CODE_PATTERN.exec(phoneNumber)?.[0] ?? '';
  return `${callingCode} •••• ${phoneNumber.slice(-VISIBLE_DIGIT_COUNT)}`;
}
