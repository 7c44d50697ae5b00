/**
 * Returns the variables that sourceText exports and reassigns. When nothing reads one, Expo's tree shaking removes
 * its declaration and keeps the assignment, which throws a ReferenceError on the phone.
 */
export function listMutableExports(sourceText: string): string[] {
  const names = sourceText.match(/(?<=\bexport (?:let|var) )\w+/g) ?? [];
  return names.filter((name) => {
    const isCompiledEnum = sourceText.includes(`${name} || (${name} = {})`);
    return !isCompiledEnum && new RegExp(`(?<!(?:let|var) |[\\w.])${name} (?:\\?\\?|\\|\\||[+-])?= `).test(sourceText);
  });
}
