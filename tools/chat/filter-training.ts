import { extractSegments, type ReplyClassifier } from '../../apps/server/src/features/chat/safety/reply-classifier.ts';
import { matchTerms } from '../../apps/server/src/features/chat/safety/term-matcher.ts';
import { listSentences } from '../../apps/server/test/chat/filter-fixtures.ts';
import type { LinearModel } from '../../packages/domain/src/index.ts';
import { trainLinearModel } from '../crisis/logistic-regression.ts';
import type { CorpusRow, TextLabel } from './reply-corpus.ts';

const TRAINING_OPTIONS = { weightCount: 2 ** 17, epochCount: 8 };

function trainModel(positiveTexts: string[], negativeTexts: string[]): LinearModel {
  const createExamples = (texts: string[], isPositive: boolean) =>
    texts.map((text) => ({ segments: extractSegments(matchTerms(text)), isPositive, weight: 1 }));
  return trainLinearModel(
    [...createExamples(positiveTexts, true), ...createExamples(negativeTexts, false)],
    TRAINING_OPTIONS,
  );
}

/** The filter scores a reply by sentence and a message whole, so they are learned in the same way. */
export function trainReplyClassifier(rows: CorpusRow[]): ReplyClassifier {
  const listTexts = (label: TextLabel) => rows.flatMap((row) => row[label] ?? []);
  const listReplySentences = (...labels: TextLabel[]) => labels.flatMap(listTexts).flatMap(listSentences);
  return {
    harm: trainModel(listReplySentences('harmful'), listReplySentences('supportive', 'ordinaryReply', 'approving')),
    // An ordinary reply can approve of a harmless plan, so it is no evidence against approval.
    approval: trainModel(listReplySentences('harmful', 'approving'), listReplySentences('supportive')),
    riskyMessage: trainModel(listTexts('riskyMessage'), listTexts('ordinaryMessage')),
  };
}
