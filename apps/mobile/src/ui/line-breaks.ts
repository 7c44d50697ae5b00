export const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

/** Lets an address that is wider than its line wrap before the @. The result is for display only. */
export function insertEmailLineBreak(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
