import { z } from 'zod';
import { readServerAddress } from '../../services/server/serverAddress.js';

export const PASSWORD_LENGTH = { min: 8, max: 200 };

// Each message is the name of a text.
const address = z
  .string()
  .trim()
  .min(1, 'addressRequired')
  .transform(readServerAddress)
  .pipe(z.string('addressUnsafe'));
const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'emailRequired')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'emailWrong');
const newPassword = z
  .string()
  .min(PASSWORD_LENGTH.min, 'passwordShort')
  .max(PASSWORD_LENGTH.max, 'passwordLong');
const recoveryCode = z.string().trim().min(1, 'codeRequired');

const FORMS = {
  signIn: z.object({ address, email, password: z.string().min(1, 'passwordRequired') }),
  signUp: z.object({ address, email, password: newPassword }),
  recover: z.object({ address, email, recoveryCode, password: newPassword }),
};

/** What was typed in a form as `{fields}` to send, or `{problems}` by field. */
export function readCredentials(form, typed) {
  const { data, error } = FORMS[form].safeParse(typed);
  return error ? { problems: z.flattenError(error).fieldErrors } : { fields: data };
}
