import { once } from 'node:events';
import { afterAll, describe, expect, it } from 'vitest';
import { AiModelError } from '../../src/ports/ai-model.ts';
import { startAiModelThread, startRiskDetectorThread } from '../../src/adapters/threads/chat-threads.ts';
import { endCompletion, startModelServerMock, writeChunk } from './model-server-mock.ts';

let respond;
const modelServer = await startModelServerMock((body, response) => respond(response, body));
afterAll(modelServer.close);

describe('startAiModelThread', () => {
  const aiModel = startAiModelThread({ AI_MODEL_URL: modelServer.url });
  const generateReply = (text = 'Hello') => aiModel.generateReply({ history: [], text, language: 'en', risk: null });

  it('refuses to start without AI_MODEL_URL', () => {
    expect(() => startAiModelThread({})).toThrow('AI_MODEL_URL is required');
  });

  it('gives each of two overlapping replies its own fragments', async () => {
    respond = (response, { messages }) => {
      const { content } = messages.at(-1);
      writeChunk(response, { content: `${content}1` });
      endCompletion(response, `${content}2`);
    };
    expect(await Promise.all(['A', 'B'].map((text) => Array.fromAsync(generateReply(text))))).toEqual([
      ['A1', 'A2'],
      ['B1', 'B2'],
    ]);
  });

  it('stops the generation when the caller stops reading', async () => {
    let closeEvent;
    respond = (response) => {
      closeEvent = once(response, 'close');
      writeChunk(response, { content: 'You' });
    };
    const fragments = generateReply();
    await fragments.next();
    await fragments.return();
    await expect(closeEvent).resolves.toEqual([]);
  });

  it('rejects a refused reply with an AiModelError', async () => {
    respond = (response) => writeChunk(response, { refusal: 'No.' });
    await expect(Array.fromAsync(generateReply())).rejects.toEqual(new AiModelError('refused'));
  });

  it("keeps the model server's status for the log", async () => {
    respond = (response) => response.writeHead(503).end();
    const classification = aiModel.classifyCrisis({ history: [], text: 'Hello' });
    await expect(classification).rejects.toMatchObject({ code: 'unavailable', cause: { status: 503 } });
  });

  it('returns a classification', async () => {
    respond = (response) => endCompletion(response, '{"category":"panic","score":85}');
    expect(await aiModel.classifyCrisis({ history: [], text: 'Hello' })).toEqual({ category: 'panic', score: 0.85 });
  });

  it('returns an affirmation', async () => {
    respond = (response) => endCompletion(response, 'I can go gently.');
    expect(await aiModel.generateAffirmation({ language: 'en', category: 'self_worth' })).toBe('I can go gently.');
  });
});

describe('startRiskDetectorThread', () => {
  const detectMessageRisk = startRiskDetectorThread();
  const detectTextRisk = (text) => detectMessageRisk({ text, history: [], isExamSeason: false, now: new Date(0) });

  it('returns the match of the detector', async () => {
    expect(await detectTextRisk('I want to kill myself')).toMatchObject({ crisisMatch: { severity: 'high' } });
  });

  it('returns the trigger of a fixed reply', async () => {
    expect(await detectTextRisk('Are you human?')).toMatchObject({ trigger: { replyId: 'human_question' } });
  });
});
