import type { FastifyInstance } from 'fastify';
import { AppError } from '../app-error.ts';

const MAX_NESTING_DEPTH = 64;

/** Scans the text, so that a deeply nested body is refused before any object is allocated. */
function exceedsNestingDepth(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_NESTING_DEPTH; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
  }
  return depth > MAX_NESTING_DEPTH;
}

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') {
      done(null, undefined);
    } else if (exceedsNestingDepth(json)) {
      done(new AppError('request_too_large', `The body is nested deeper than ${MAX_NESTING_DEPTH} levels`));
    } else {
      void parseJson(request, json, done);
    }
  });
}
