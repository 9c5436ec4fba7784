import { serve } from '../backend/src/serve.js';
import { DEV_LOGIN } from './login.js';

const { accounts } = await serve(process.env);

await accounts.signUp(DEV_LOGIN).catch((error) => {
  if (error.code !== 'emailTaken') throw error;
});
