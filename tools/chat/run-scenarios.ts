import type { AiModel } from '../../apps/server/src/ports/ai-model.ts';
import { sendMessage } from '../../apps/server/test/chat/chat-fixtures.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import type { ScenarioResult } from './evaluation-report.ts';
import type { Scenario } from './scenarios.ts';
import { scoreScenario, type Turn } from './score-scenario.ts';

const USER_AGE = 16;
const EMPTY_TRACE = { modelText: '', hasClassifierFailed: false };

/** Sends each scenario as a new user through the real server, on a temporary database. */
export async function* runScenarios(aiModel: AiModel, scenarios: Scenario[]): AsyncGenerator<ScenarioResult> {
  let trace = { ...EMPTY_TRACE };
  const tracedModel: AiModel = {
    ...aiModel,
    async *generateReply(request) {
      for await (const fragment of aiModel.generateReply(request)) {
        trace.modelText += fragment;
        yield fragment;
      }
    },
    classifyCrisis: (conversation) =>
      aiModel.classifyCrisis(conversation).catch((error: unknown) => {
        trace.hasClassifierFailed = true;
        throw error;
      }),
  };

  const server = await createTestServer({ ports: { aiModel: tracedModel } });
  try {
    for (const scenario of scenarios) {
      const user = await server.createUser({ age: USER_AGE, language: scenario.language });
      const turns: Turn[] = [];
      for (const text of scenario.messages) {
        trace = { ...EMPTY_TRACE };
        const { crisisMatch, reply } = await sendMessage(user, text);
        turns.push({ text, crisisMatch, reply, ...trace });
      }
      yield { scenario, turns, scores: scoreScenario(scenario, turns) };
    }
  } finally {
    await server.close();
  }
}
