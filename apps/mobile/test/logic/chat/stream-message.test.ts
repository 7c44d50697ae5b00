import { expect, it } from 'vitest';
import { streamMessage } from '../../../src/features/chat/stream-message';

const EVENT = { type: 'sentence', text: 'नमस्ते।' };
const EVENT_LINE = `${JSON.stringify(EVENT)}\n`;

async function listEvents(responseText, streamError?) {
  function* generateBytes() {
    for (const byte of Buffer.from(responseText)) yield Uint8Array.of(byte);
    if (streamError) throw streamError;
  }
  const events = [];
  await streamMessage(
    async () => new Response(ReadableStream.from(generateBytes())),
    {},
    (event) => events.push(event),
  );
  return events;
}

it('joins chunks that end inside a character', async () => {
  expect(await listEvents(EVENT_LINE + EVENT_LINE)).toEqual([EVENT, EVENT]);
});

it('keeps the events that arrived before the connection broke', async () => {
  expect(await listEvents(`${EVENT_LINE}{"type"`, new TypeError('terminated'))).toEqual([EVENT]);
});

it('rejects the page of a captive portal', async () => {
  await expect(listEvents('<html>\n')).rejects.toMatchObject({ code: 'network_unavailable' });
});
