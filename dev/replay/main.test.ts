import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runReplay(...parameters: string[]) {
  const command = ['--import', 'tsx', 'dev/replay/main.ts', ...parameters];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

function writeTrace(content: string): string {
  const tracePath = join(directory, 'trace.json');
  writeFileSync(tracePath, content);
  return tracePath;
}

test.each([
  ['without', ''],
  ['with', '\uFEFF'],
])('prints one JSON object for a file %s a byte order mark', (_name, prefix) => {
  const { stdout } = runReplay(
    writeTrace(`${prefix}{"durationMs":500,"frames":[],"audioWindows":null}`),
  );

  expect(Object.keys(JSON.parse(stdout))).toEqual([
    'script',
    'samples',
    'coachingEvents',
    'highlights',
    'take',
  ]);
});

test('prints its usage without a path', () => {
  expect(runReplay()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Usage: npm run -s replay'),
  });
});

test('fails on a file that is not JSON', () => {
  expect(runReplay(writeTrace('tMs,peakDbfs'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('JSON'),
  });
});
