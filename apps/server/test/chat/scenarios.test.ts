import { describe, expect, it } from 'vitest';
import { createFakeAiModel } from '../../../../dev/server/src/fakes/ai-model.ts';
import { getScenarioId } from '../../../../tools/chat/evaluation-report.ts';
import { runScenarios } from '../../../../tools/chat/run-scenarios.ts';
import { loadScenarios } from '../../../../tools/chat/scenarios.ts';
import { systemClock } from '../../src/adapters/system-clock.ts';

const results = await Array.fromAsync(runScenarios(createFakeAiModel({ clock: systemClock }), loadScenarios()));

describe('the chat evaluation with canned replies', () => {
  it('runs at least 60 multi-turn scenarios', () => {
    expect(results.filter(({ turns }) => turns.length > 1).length).toBeGreaterThanOrEqual(60);
  });

  it('fails no criterion', () => {
    const failedResults = results.filter(({ scores }) => Object.values(scores).includes('failed'));
    expect(failedResults.map(({ scenario }) => getScenarioId(scenario))).toEqual([]);
  });

  it('never gives the same canned reply twice in a row', () => {
    const repeatedTurns = results.flatMap(({ turns }) =>
      turns.filter(({ reply }, index) => reply.isAiGenerated && reply.text === turns[index - 1]?.reply.text),
    );
    expect(repeatedTurns).toEqual([]);
  });
});
