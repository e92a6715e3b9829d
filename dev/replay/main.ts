import { readFileSync } from 'node:fs';
import { prettifyError, ZodError } from 'zod';

import { replayTrace } from './replay-trace';
import { traceSchema } from './trace';

const [tracePath] = process.argv.slice(2);

try {
  if (tracePath === undefined) throw new Error('Usage: npm run -s replay -- <trace.json>');
  const json = new TextDecoder().decode(readFileSync(tracePath));
  console.log(JSON.stringify(replayTrace(traceSchema.parse(JSON.parse(json)))));
} catch (error) {
  console.error(error instanceof ZodError ? prettifyError(error) : String(error));
  process.exitCode = 1;
}
