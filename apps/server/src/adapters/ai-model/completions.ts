import { BadRequestError, type OpenAI } from 'openai';
import { AiModelError } from '../../ports/ai-model.ts';

export type CompletionRequest = Omit<OpenAI.ChatCompletionCreateParamsStreaming, 'stream'>;

/** llama.cpp reports "context size", and vLLM "context length" or "model length". Ollama drops old messages itself. */
const CONTEXT_OVERFLOW_PATTERN = /context (size|length)|model length/i;

function convertError(cause: unknown): AiModelError {
  if (cause instanceof AiModelError) return cause;
  const isOverflow = cause instanceof BadRequestError && CONTEXT_OVERFLOW_PATTERN.test(cause.message);
  return new AiModelError(isOverflow ? 'context_overflow' : 'unavailable', { cause });
}

/** Yields the text of one completion, and throws unless the model finished it within timeoutMs. */
export async function* streamCompletion(
  client: OpenAI,
  request: CompletionRequest,
  timeoutMs: number,
): AsyncGenerator<string> {
  // The client's own timeout does not cover a stalled response body.
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    let finishReason: string | null = null;
    for await (const chunk of await client.chat.completions.create({ ...request, stream: true }, { signal })) {
      const [choice] = chunk.choices;
      finishReason ??= choice?.finish_reason ?? null;
      if (choice?.delta.refusal || finishReason === 'content_filter') throw new AiModelError('refused');
      if (choice?.delta.content) yield choice.delta.content;
    }
    // An aborted or cut stream ends without an error.
    if (finishReason !== 'stop') throw new AiModelError('truncated');
  } catch (error) {
    throw signal.aborted ? new AiModelError('timeout') : convertError(error);
  }
}

/** Returns a whole completion. It costs less than a stream, and leaves the connection open for the next request. */
export async function fetchCompletion(client: OpenAI, request: CompletionRequest, timeoutMs: number): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [choice] = (await client.chat.completions.create({ ...request, stream: false }, { signal })).choices;
    if (choice?.message.refusal || choice?.finish_reason === 'content_filter') throw new AiModelError('refused');
    if (choice?.finish_reason !== 'stop') throw new AiModelError('truncated');
    return (choice.message.content ?? '').trim();
  } catch (error) {
    throw signal.aborted ? new AiModelError('timeout') : convertError(error);
  }
}
