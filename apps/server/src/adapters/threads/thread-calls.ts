import { parentPort, Worker } from 'node:worker_threads';

/** Inputs and results cross threads by structured clone. */
type ThreadFunctions = Record<string, (input: never) => unknown>;

type ThreadCaller<Functions extends ThreadFunctions> = <Name extends keyof Functions & string>(
  functionName: Name,
  input: Parameters<Functions[Name]>[0],
) => Promise<Awaited<ReturnType<Functions[Name]>>>;

interface CallRequest {
  callId: number;
  functionName: string;
  input: unknown;
}

interface CallResponse {
  callId: number;
  result?: unknown;
  error?: EncodedError;
}

/** A structured clone of an Error would lose code and status. */
interface EncodedError extends Pick<Error, 'message' | 'stack'> {
  code?: unknown;
  status?: unknown;
  cause?: EncodedError;
}

function encodeError({ message, stack, code, status, cause }: Error & Omit<EncodedError, 'cause'>): EncodedError {
  return { message, stack, code, status, cause: cause instanceof Error ? encodeError(cause) : undefined };
}

function decodeError({ cause, ...properties }: EncodedError): Error {
  return Object.assign(new Error(), properties, { cause: cause && decodeError(cause) });
}

/** Call it in the entry file of a thread, to answer the calls of startThread. */
export function serveThreadCalls(functions: ThreadFunctions): void {
  async function runCall({ callId, functionName, input }: CallRequest): Promise<CallResponse> {
    try {
      return { callId, result: await functions[functionName]?.(input as never) };
    } catch (error) {
      return { callId, error: encodeError(error as Error) };
    }
  }
  parentPort?.on('message', (request: CallRequest) => {
    void runCall(request).then((response) => parentPort?.postMessage(response));
  });
}

/**
 * Starts a worker thread, and returns a function that calls into it. The thread does not keep the process alive.
 * An uncaught exception in it ends the process, as one on the main thread does.
 */
export function startThread<Functions extends ThreadFunctions>(
  entryUrl: URL,
  workerData?: object,
): ThreadCaller<Functions> {
  const resolveByCallId = new Map<number, (response: CallResponse) => void>();
  let lastCallId = 0;
  const worker = new Worker(entryUrl, { workerData }).on('message', (response: CallResponse) => {
    resolveByCallId.get(response.callId)?.(response);
    resolveByCallId.delete(response.callId);
  });
  worker.unref();

  async function callThread(functionName: string, input: unknown): Promise<unknown> {
    const callId = ++lastCallId;
    worker.postMessage({ callId, functionName, input } satisfies CallRequest);
    const { result, error } = await new Promise<CallResponse>((resolve) => resolveByCallId.set(callId, resolve));
    if (error) throw decodeError(error);
    return result;
  }
  return callThread as ThreadCaller<Functions>;
}
