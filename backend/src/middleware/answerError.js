import { describeSize } from '../limits.js';
import { Refusal, invalid } from '../refusals.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.parse.failed') return invalid('The body', 'is not valid JSON');
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'tooLarge', `The body is larger than ${describeSize(error.limit)}`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'invalid', error.message);
  }
  return new Refusal(500, 'serverFault', 'The server failed. Try again.');
}

export function answerError(error, request, response, _next) {
  if (response.headersSent || response.destroyed) return response.destroy();
  const { status, code, message } = refusalFor(error);
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  // A client that is still sending reads the answer only once it has finished.
  request.resume();
  response.status(status).type('json').json({ error: message, code });
}
