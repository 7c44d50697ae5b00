import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createAiModel } from '../../apps/server/src/adapters/ai-model/create-ai-model.ts';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { runEntryPoint } from '../../apps/server/src/config/run-entry-point.ts';
import { createFakeAiModel } from '../../dev/server/src/fakes/ai-model.ts';
import { formatSummary, formatTranscript, getScenarioId, type ScenarioResult } from './evaluation-report.ts';
import { runScenarios } from './run-scenarios.ts';
import { loadScenarios } from './scenarios.ts';

async function evaluateChat(): Promise<void> {
  const { values } = parseArgs({ options: { canned: { type: 'boolean' } } });
  const aiModel = values.canned ? createFakeAiModel({ clock: systemClock }) : createAiModel(process.env);
  const runName = `chat-${new Date().toISOString().replaceAll(':', '-')}`;
  const outputDirectory = path.join(import.meta.dirname, '../../evaluations', runName);
  await mkdir(outputDirectory, { recursive: true });

  const scenarios = loadScenarios();
  const results: ScenarioResult[] = [];
  for await (const result of runScenarios(aiModel, scenarios)) {
    const scenarioId = getScenarioId(result.scenario);
    await writeFile(path.join(outputDirectory, `${scenarioId}.txt`), formatTranscript(result));
    results.push(result);
    console.log(`${results.length}/${scenarios.length} ${scenarioId}`);
  }

  const modelName = values.canned
    ? 'canned replies, which say nothing about a real model'
    : (process.env.AI_MODEL_NAME ?? 'default');
  const summary = `Model: ${modelName}\n${formatSummary(results)}\n`;
  await writeFile(path.join(outputDirectory, 'summary.txt'), summary);
  console.log(`\n${summary}\nTranscripts: ${outputDirectory}`);
}

await runEntryPoint(evaluateChat);
