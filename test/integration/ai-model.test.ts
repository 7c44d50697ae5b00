import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createAiModel } from '../../apps/server/src/adapters/ai-model/create-ai-model.ts';
import { LOOPBACK_ADDRESS, probePort } from '../../dev/server/src/network.ts';
import { CRISIS_CATEGORIES } from '../../packages/domain/src/index.ts';
import { generateRandomWeightModel } from './support/random-weight-model.ts';

/** With this model one byte is about one token, and a space is three. */
const CONTEXT_TOKEN_COUNT = 8192;
const OVERFLOWING_TEXT = 'x'.repeat(CONTEXT_TOKEN_COUNT);
const REQUEST = {
  history: [],
  text: 'नमस्ते',
  ageGroup: '13-17',
  countryCode: 'IN',
  language: 'hi',
  script: 'devanagari',
  isExamSeason: false,
  risk: null,
};

const directory = await mkdtemp(join(tmpdir(), 'wellness-llama-'));
const modelPath = join(directory, 'random.gguf');
const serverProcesses = [];

async function startLlamaServer(extraArguments = []) {
  const port = await probePort(0);
  const origin = `http://${LOOPBACK_ADDRESS}:${port}`;
  const commonArguments =
    `--host ${LOOPBACK_ADDRESS} --port ${port} -c ${CONTEXT_TOKEN_COUNT} -np 1 -t 1 --seed 1 --offline`.split(' ');
  const serverProcess = spawn('llama-server', ['-m', modelPath, ...commonArguments, ...extraArguments], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  serverProcesses.push(serverProcess);
  let log = '';
  serverProcess.stderr.on('data', (chunk) => (log += chunk));
  await once(serverProcess, 'spawn');
  await vi.waitFor(async () => expect((await fetch(`${origin}/health`)).status).toBe(200), { timeout: 60_000 });
  const createModel = (timeoutMs = 60_000) =>
    createAiModel({ AI_MODEL_URL: `${origin}/v1` }, { generationMs: timeoutMs, classificationMs: timeoutMs });
  return { createModel, getLog: () => log };
}

let replyServer;
let classifierServer;

beforeAll(async () => {
  await writeFile(modelPath, generateRandomWeightModel());
  // Random weights never choose to stop, so a grammar gives each reply valid text and an end.
  [replyServer, classifierServer] = await Promise.all([
    startLlamaServer(['--grammar', 'root ::= [a-z]{500} "."']),
    startLlamaServer(),
  ]);
});

afterAll(async () => {
  await Promise.all(
    serverProcesses.map((serverProcess) => serverProcess.kill('SIGKILL') && once(serverProcess, 'exit')),
  );
  await rm(directory, { recursive: true });
});

const listFragments = (overrides = {}, timeoutMs?) =>
  Array.fromAsync(replyServer.createModel(timeoutMs).generateReply({ ...REQUEST, ...overrides }));

it('streams a complete reply in fragments', async () => {
  const fragments = await listFragments();
  expect(fragments.length).toBeGreaterThan(1);
  expect(fragments.join('')).toMatch(/^[a-z]{500}\.$/);
});

it('gets a valid classification from random weights, because the server enforces the JSON schema', async () => {
  const { category, score } = await classifierServer.createModel().classifyCrisis(REQUEST);
  expect([...CRISIS_CATEGORIES, null]).toContain(category);
  expect(score).toBeLessThanOrEqual(1);
});

it('cancels the generation when the caller stops reading', async () => {
  const fragments = replyServer.createModel().generateReply(REQUEST);
  await fragments.next();
  await fragments.return();
  await vi.waitFor(() => expect(replyServer.getLog()).toContain('cancel task'), { timeout: 20_000 });
});

it('drops the history when it overflows the context', async () => {
  const fragments = await listFragments({ history: [{ text: OVERFLOWING_TEXT, replyText: 'Yes.' }] });
  expect(fragments.join('')).toHaveLength(501);
});

it('reports an overflow that the latest message causes alone', async () => {
  await expect(listFragments({ text: OVERFLOWING_TEXT })).rejects.toMatchObject({ code: 'context_overflow' });
});

it('aborts at the timeout', async () => {
  await expect(listFragments({}, 1)).rejects.toMatchObject({ code: 'timeout' });
});
