/** Pass the visible texts of a control in order: voice control needs its accessible name to contain them. */
export function createAccessibleName(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}
