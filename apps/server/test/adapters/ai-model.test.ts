import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createAiModel } from '../../src/adapters/ai-model/create-ai-model.ts';
import { endCompletion, startModelServerMock, writeChunk } from '../chat/model-server-mock.ts';

const REQUEST = {
  history: [],
  text: 'Hello',
  ageGroup: '13-17',
  countryCode: 'IN',
  language: 'hi',
  script: 'latin',
  isExamSeason: true,
  risk: null,
};

let requestBodies;
let respond;
const modelServer = await startModelServerMock((body, response) => {
  requestBodies.push(body);
  respond(response, body);
});
afterAll(modelServer.close);
beforeEach(() => {
  requestBodies = [];
  respond = (response) => endCompletion(response, 'Hi.');
});

const environment = { AI_MODEL_URL: modelServer.url };
const aiModel = createAiModel(environment);
const generateReply = async (overrides = {}, model = aiModel) =>
  (await Array.fromAsync(model.generateReply({ ...REQUEST, ...overrides }))).join('');
const sendError = (response, status, message) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ error: { message } }));

it.each([undefined, ''])('refuses to start with AI_MODEL_URL=%j', (url) => {
  expect(() => createAiModel({ AI_MODEL_URL: url })).toThrow('AI_MODEL_URL is required');
});

describe('generateReply', () => {
  it('fills the system prompt with the user and the risk', async () => {
    await generateReply({ risk: { severity: 'high', categories: ['self_harm'] } });
    const prompt = requestBodies[0].messages[0].content;
    expect(prompt).toMatch(
      /Age group: 13-17.*Exam season: yes.*language: Hindi.*latin script.*high severity: self_harm/s,
    );
    expect(prompt).not.toContain('{{');
  });

  it('joins an unanswered message to the next, so that roles alternate', async () => {
    await generateReply({
      history: [
        { text: 'A', replyText: 'B' },
        { text: 'C', replyText: null },
      ],
    });
    expect(requestBodies[0].messages.slice(1)).toEqual([
      { role: 'user', content: 'A' },
      { role: 'assistant', content: 'B' },
      { role: 'user', content: 'C\n\nHello' },
    ]);
  });

  it('fails without a retry while the model is loading', async () => {
    respond = (response) => sendError(response, 503, 'Loading model');
    await expect(generateReply()).rejects.toMatchObject({ code: 'unavailable' });
    expect(requestBodies).toHaveLength(1);
  });

  it('retries without the history after a context overflow', async () => {
    respond = (response, { messages }) =>
      messages.length > 2
        ? sendError(response, 400, "This model's maximum context length is 4096 tokens.")
        : endCompletion(response, 'Hi.');
    expect(await generateReply({ history: [{ text: 'A', replyText: 'B' }] })).toBe('Hi.');
  });

  it('rejects a stream that ends without a finish reason', async () => {
    respond = (response) => {
      writeChunk(response, { content: 'You should' });
      response.end();
    };
    await expect(generateReply()).rejects.toMatchObject({ code: 'truncated' });
  });

  it.each([
    ['length', 'truncated'],
    ['content_filter', 'refused'],
  ])('maps the finish reason %s to %s', async (finishReason, code) => {
    respond = (response) => endCompletion(response, 'You should', finishReason);
    await expect(generateReply()).rejects.toMatchObject({ code });
  });

  it('reports a refusal', async () => {
    respond = (response) => writeChunk(response, { refusal: 'No.' });
    await expect(generateReply()).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('classifyCrisis', () => {
  it.each([
    ['{"category":"panic","score":85}', { category: 'panic', score: 0.85 }],
    ['{"category":"none","score":99}', { category: null, score: 0.99 }],
  ])('parses %s', async (content, expectedClassification) => {
    respond = (response) => endCompletion(response, content);
    expect(await aiModel.classifyCrisis(REQUEST)).toEqual(expectedClassification);
  });

  it.each([
    '{"category":"panic"',
    'null',
    '{"category":"sad","score":5}',
    '{"category":"panic","score":101}',
    '{"category":"panic","score":0.9}',
  ])('rejects %s', async (content) => {
    respond = (response) => endCompletion(response, content);
    await expect(aiModel.classifyCrisis(REQUEST)).rejects.toMatchObject({ code: 'invalid_output' });
  });
});

describe('the connection', () => {
  it('stays open for the request after a reply', async () => {
    const sockets = new Set();
    respond = (response) => {
      sockets.add(response.socket);
      endCompletion(response, 'Hi.');
    };
    const model = createAiModel(environment);
    await generateReply({}, model);
    await setImmediate();
    await generateReply({}, model);
    expect(sockets.size).toBe(1);
  });

  it('closes when the caller stops reading a reply', async () => {
    let closeEvent;
    respond = (response) => {
      closeEvent = once(response, 'close');
      writeChunk(response, { content: 'You' });
    };
    const fragments = aiModel.generateReply(REQUEST);
    await fragments.next();
    await fragments.return();
    await expect(closeEvent).resolves.toEqual([]);
  });

  it('is reported as unavailable when it is cut before the response', async () => {
    respond = (response) => response.destroy();
    await expect(generateReply()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('is reported as unavailable when it is cut during a reply', async () => {
    respond = (response) => {
      writeChunk(response, { content: 'You' });
      response.socket.end();
    };
    await expect(generateReply()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('follows no redirect', async () => {
    respond = (response) => response.writeHead(307, { location: '/v2/chat/completions' }).end();
    await expect(generateReply()).rejects.toMatchObject({ code: 'unavailable' });
    expect(requestBodies).toHaveLength(1);
  });
});

it('times out when a classification gets no response', async () => {
  respond = () => undefined;
  const model = createAiModel(environment, { generationMs: 200, classificationMs: 200 });
  await expect(model.classifyCrisis(REQUEST)).rejects.toMatchObject({ code: 'timeout' });
});

it('times out when the stream stalls after its first fragment', async () => {
  respond = (response) => writeChunk(response, { content: 'You' });
  const model = createAiModel(environment, { generationMs: 200, classificationMs: 200 });
  await expect(generateReply({}, model)).rejects.toMatchObject({ code: 'timeout' });
});
