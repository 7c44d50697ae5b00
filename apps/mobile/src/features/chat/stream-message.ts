import { SECOND_MS, type ChatMessageInput, type ChatStreamEvent } from '@wellness/domain';
import { ApiError } from '../../data/api/api-error';
import type { Transport } from '../../data/api/transport';

/** Above the server's timeouts for the classification and the reply together. */
const STREAM_TIMEOUT_MS = 30 * SECOND_MS;

async function readLines(body: ReadableStream<Uint8Array>, onLine: (line: string) => void): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let incompleteLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    // A chunk can end inside a line, and inside a character.
    const lines = (incompleteLine + decoder.decode(chunk.value, { stream: true })).split('\n');
    incompleteLine = lines.pop() ?? '';
    for (const line of lines) onLine(line);
  }
}

/** Resolves when the stream ends after at least one event. Rejects with ApiError otherwise. */
export async function streamMessage(
  transport: Transport,
  input: ChatMessageInput,
  onEvent: (event: ChatStreamEvent) => void,
): Promise<void> {
  const { body } = await transport({
    method: 'POST',
    path: '/v1/chat/messages',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
    timeoutMs: STREAM_TIMEOUT_MS,
  });

  let eventCount = 0;
  function handleLine(line: string): void {
    onEvent(JSON.parse(line) as ChatStreamEvent);
    eventCount += 1;
  }
  // A broken stream leaves the message in the state of its last event, from which the user can retry.
  if (body !== null) await readLines(body, handleLine).catch(() => undefined);
  if (eventCount === 0) throw new ApiError('network_unavailable', 'The chat stream ended before its first event');
}
