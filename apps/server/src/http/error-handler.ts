import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '@wellness/domain';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { AppError } from '../app-error.ts';

const MALFORMED_REQUEST_ERRORS = [
  errorCodes.FST_ERR_BAD_URL,
  errorCodes.FST_ERR_MAX_PARAM_LENGTH,
  errorCodes.FST_ERR_CTP_INVALID_JSON_BODY,
  errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE,
  errorCodes.FST_ERR_CTP_INVALID_CONTENT_LENGTH,
];

function convertToAppError(error: unknown, request: FastifyRequest): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new AppError('request_too_large', `The body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (MALFORMED_REQUEST_ERRORS.some((errorClass) => error instanceof errorClass)) {
    return new AppError('request_malformed', 'The URL, Content-Type or body cannot be parsed');
  }
  return new AppError('internal_error', `Unexpected error in requestId=${request.id}`);
}

/** Logs a server fault, sets the status and headers of reply, and returns what the caller may know about error. */
export function prepareErrorReply(error: unknown, request: FastifyRequest, reply: FastifyReply): ErrorBody {
  const { code, message, retryAfterSeconds } = convertToAppError(error, request);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode);
  return { code, message };
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  reply.send(prepareErrorReply(error, request, reply));
}
