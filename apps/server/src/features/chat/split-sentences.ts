/** Whitespace must follow the punctuation, so that "2.5" and "example.org" reach the filter whole. */
const FIRST_SENTENCE = /^\s*\S.*?(?:[.!?।॥]["'”’)]*(?=\s)|(?=\n))/su;

/** Regroups fragments into sentences. Each keeps its leading whitespace, so they join to the original text. */
export async function* splitSentences(fragments: AsyncIterable<string>): AsyncGenerator<string> {
  let buffer = '';
  for await (const fragment of fragments) {
    buffer += fragment;
    for (let match = FIRST_SENTENCE.exec(buffer); match; match = FIRST_SENTENCE.exec(buffer)) {
      yield match[0];
      buffer = buffer.slice(match[0].length);
    }
  }
  if (buffer.trim() !== '') yield buffer.trimEnd();
}
