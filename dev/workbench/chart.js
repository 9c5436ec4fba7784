import { parseArgs } from 'node:util';
import { UsageError } from './options.js';

const USAGE = `Usage: npm run -s chart -- COMMAND

  read FILE [--lines] [--repeats N] [--key KEY]
  export FILE --out PATH [--song N] [--style ID] [--tempo N] [--repeats N] [--key KEY] [--seed N]
  styles
  shapes SYMBOL...`;

// A command's module is loaded only when it runs, so that each starts quickly.
const COMMANDS = ['read', 'export', 'styles', 'shapes'];

const [name, ...args] = process.argv.slice(2);
try {
  if (!COMMANDS.includes(name)) throw new UsageError(USAGE);
  const { run, options } = await import(`./${name}.js`);
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  await run(positionals, values);
} catch (error) {
  if (!(error instanceof UsageError || error.syscall || error.code?.includes('PARSE_ARGS')))
    throw error;
  console.error(error.message);
  process.exitCode = 1;
}
