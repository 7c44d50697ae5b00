/** Code points of the digit zero: Arabic-Indic, Persian, the nine Indic blocks, and fullwidth. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0xff10,
];
const EMAIL_MAX_LENGTH = 254;
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
  });
}

/** Removes whitespace, dashes and invisible format characters, and converts to upper case with ASCII digits. */
export function normalizeCode(text: string): string {
  return convertDigitsToAscii(text)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Returns the lower-case address without whitespace, or null when text is not one e-mail address. */
export function parseEmail(text: string): string | null {
  const email = convertDigitsToAscii(text)
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}
