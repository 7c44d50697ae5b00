import type { FastifyInstance } from 'fastify';
import { AppError } from '../app-error.ts';
import { exceedsJsonLimits, JSON_MAX_NESTING_DEPTH, JSON_MAX_VALUE_COUNT } from './json-limits.ts';

const LIMIT_MESSAGE = `The body has more than ${JSON_MAX_NESTING_DEPTH} levels or ${JSON_MAX_VALUE_COUNT} values`;

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') {
      done(null, undefined);
    } else if (exceedsJsonLimits(json)) {
      done(new AppError('request_too_large', LIMIT_MESSAGE));
    } else {
      void parseJson(request, json, done);
    }
  });
}
