const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the first letter or digit of name with its combining marks, or '' when name has none. */
export function getNameInitial(name: string): string {
  return INITIAL_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}
