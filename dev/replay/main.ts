import { readFileSync } from 'node:fs';

import { replayTrace } from './replay-trace';
import { parseTrace } from './trace';

const [tracePath] = process.argv.slice(2);

try {
  if (tracePath === undefined) throw new Error('Usage: npm run -s replay -- <trace.json>');
  const json = new TextDecoder().decode(readFileSync(tracePath));
  console.log(JSON.stringify(replayTrace(parseTrace(json))));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
