import { ensureBank } from './ensureBank.js';

await ensureBank();
