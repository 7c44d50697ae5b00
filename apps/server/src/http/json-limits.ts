export const JSON_MAX_NESTING_DEPTH = 64;
/** Above the densest entry that fits in a push. Once parsed, the three bytes of `{},` take about sixty. */
export const JSON_MAX_VALUE_COUNT = 600_000;

/** Returns the index of the quote that closes the string at startIndex, or json.length when there is none. */
function findStringEnd(json: string, startIndex: number): number {
  let quoteIndex = startIndex;
  let backslashCount;
  do {
    quoteIndex = json.indexOf('"', quoteIndex + 1);
    if (quoteIndex === -1) return json.length;
    backslashCount = 0;
    while (json[quoteIndex - 1 - backslashCount] === '\\') backslashCount++;
  } while (backslashCount % 2 === 1);
  return quoteIndex;
}

/** Scans the text, so that it can be refused before any object is allocated. */
export function exceedsJsonLimits(json: string): boolean {
  let depth = 0;
  let valueCount = 0;
  for (let index = 0; index < json.length; index++) {
    switch (json[index]) {
      case '"':
        index = findStringEnd(json, index);
        break;
      case '{':
      case '[':
        depth++;
        valueCount++;
        break;
      case '}':
      case ']':
        depth--;
        break;
      case ',':
        valueCount++;
    }
    if (depth > JSON_MAX_NESTING_DEPTH || valueCount > JSON_MAX_VALUE_COUNT) return true;
  }
  return false;
}
