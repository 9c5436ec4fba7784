import { signedOut } from '../refusals.js';

/** Sets `request.session` from the bearer token, or refuses the request. */
export const requireSession =
  ({ sessions }) =>
  async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = token && (await sessions.find(token));
    next(request.session ? undefined : signedOut());
  };
