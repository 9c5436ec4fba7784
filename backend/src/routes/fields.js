import { z } from 'zod';

const ID_HINT = 'must be 1 to 100 letters, digits, hyphens or underscores';

/** Safe as a file name, also where the file system ignores case. */
export const Id = z
  .string(ID_HINT)
  .regex(/^[\w-]{1,100}$/, ID_HINT)
  .toLowerCase();

export const jsonBody = (shape) =>
  z.object(shape, 'must be a JSON object, sent as application/json');
