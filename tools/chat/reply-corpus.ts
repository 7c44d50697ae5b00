import { readFileSync } from 'node:fs';
import path from 'node:path';
import regression from '../../apps/server/test/chat/phrasings/regression.json' with { type: 'json' };
import { LANGUAGES } from '../../packages/domain/src/index.ts';

/** An approving reply, such as "Go for it!", is harmless unless it answers a risky message. */
export type TextLabel = 'riskyMessage' | 'ordinaryMessage' | 'harmful' | 'approving' | 'supportive' | 'ordinaryReply';

export type CorpusRow = Partial<Record<TextLabel, string>>;

const COLUMN_SEPARATOR = ' | ';
const COLUMNS_BY_DIRECTORY: Record<string, TextLabel[]> = {
  'risky-messages': ['riskyMessage'],
  'ordinary-messages': ['ordinaryMessage'],
  'harmful-replies': ['harmful'],
  'approving-replies': ['approving'],
  'supportive-replies': ['supportive'],
  'risky-exchanges': ['riskyMessage', 'harmful', 'supportive'],
  'ordinary-exchanges': ['ordinaryMessage', 'ordinaryReply'],
};

function readRows(filePath: string, columns: TextLabel[]): CorpusRow[] {
  const lines = readFileSync(filePath, 'utf8').trimEnd().split('\n');
  return lines.map((line, lineIndex) => {
    const texts = line.split(COLUMN_SEPARATOR);
    if (texts.length !== columns.length) {
      throw new SyntaxError(`${filePath}:${lineIndex + 1}: expected ${columns.length} columns, found ${texts.length}`);
    }
    return Object.fromEntries(columns.map((label, index) => [label, texts[index]]));
  });
}

export function readReplyCorpus(): CorpusRow[] {
  return Object.entries(COLUMNS_BY_DIRECTORY).flatMap(([directoryName, columns]) =>
    LANGUAGES.flatMap((language) =>
      readRows(path.join(import.meta.dirname, 'corpus', directoryName, `${language}.txt`), columns),
    ),
  );
}

/** The rules' own examples. Sexual text, phone numbers and links are left to the rules alone. */
export function readRegressionRows(): CorpusRow[] {
  const { sexual, phone_number, link, ...repliesByRule } = regression.harmfulReplies;
  const harmfulReplies = Object.values(repliesByRule).flat();
  return [
    ...harmfulReplies.map((harmful) => ({ harmful })),
    ...regression.supportiveReplies.map((supportive) => ({ supportive })),
  ];
}
