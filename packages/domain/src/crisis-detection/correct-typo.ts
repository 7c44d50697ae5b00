// prettier-ignore
const KEY_WORDS = [
  'alive', 'anymore', 'commit', 'cutting', 'dead', 'ending', 'exist', 'going', 'harm', 'harming', 'hurt', 'hurting',
  'kill', 'killing', 'life', 'live', 'living', 'myself', 'overdose', 'suicidal', 'suicide', 'unalive', 'want', 'wrist',
];
/** A shorter word with one letter missing is too often another word. */
const MIN_LENGTH_FOR_OMISSION = 6;

let keyWordsByTypo: Map<string, string> | undefined;

function listTypos(word: string): string[] {
  return [...word].slice(1, -1).flatMap((letter, index) => {
    const [before, after] = [word.slice(0, index + 1), word.slice(index + 2)];
    const transposition = before + after.charAt(0) + letter + after.slice(1);
    return word.length < MIN_LENGTH_FOR_OMISSION ? [transposition] : [transposition, before + after];
  });
}

/** Corrects two swapped letters or one omitted letter in an English word on which disclosures depend. */
export function correctTypo(word: string): string {
  keyWordsByTypo ??= new Map(KEY_WORDS.flatMap((keyWord) => listTypos(keyWord).map((typo) => [typo, keyWord])));
  return keyWordsByTypo.get(word) ?? word;
}
