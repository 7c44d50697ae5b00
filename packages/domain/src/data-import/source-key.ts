/** Each multiplier gives 32 bits of an FNV-1a style hash. Changing one changes every imported id. */
const HASH_MULTIPLIERS = [0x01000193, 0x5bd1e995];
const HASH_OFFSET = 0x811c9dc5;

function hashText(text: string): string {
  return HASH_MULTIPLIERS.map((multiplier) => {
    let hash = HASH_OFFSET;
    for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    return (hash >>> 0).toString(16).padStart(8, '0');
  }).join('');
}

export type SourceKeyGenerator = (fields: readonly (string | number)[]) => string;

/** For entries without an identifier. Equal entries in one file are told apart by their occurrence index. */
export function createSourceKeyGenerator(): SourceKeyGenerator {
  const occurrenceCountByHash = new Map<string, number>();
  return (fields) => {
    const hash = hashText(fields.join('|').normalize('NFC').replace(/\s+/g, ' '));
    const occurrenceIndex = occurrenceCountByHash.get(hash) ?? 0;
    occurrenceCountByHash.set(hash, occurrenceIndex + 1);
    return `${hash}-${occurrenceIndex}`;
  };
}
