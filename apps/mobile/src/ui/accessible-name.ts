const SENTENCE_END_PATTERN = /[.?!।…:]$/;

/** Pass the visible texts of a control in order: voice control needs its accessible name to contain them. */
export function createAccessibleName(...texts: (string | undefined)[]): string {
  const parts = texts.filter((text): text is string => Boolean(text));
  return parts
    .map((part, index) => (index === parts.length - 1 || SENTENCE_END_PATTERN.test(part) ? part : `${part},`))
    .join(' ');
}
