import { buildSample, buildScript, buildTake } from '../../test/builders/models';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import type { Repository } from './repository';
import { publishRevisions, useRevisionStore } from './revision-store';

let repository: Repository;

beforeEach(async () => {
  repository = publishRevisions(createMemoryRepository());
  await repository.createTake(buildTake('t'));
  useRevisionStore.setState({ revision: 0 });
});

test.each([
  ['upsertScript', () => repository.upsertScript(buildScript('a'))],
  ['deleteScript', () => repository.deleteScript('a')],
  ['createTake', () => repository.createTake(buildTake('other'))],
  ['updateTake', () => repository.updateTake('t', { state: 'failed' })],
  ['discardTake', () => repository.discardTake('t')],
  ['deleteTakes', () => repository.deleteTakes(['t'])],
])('publishes a revision after %s', async (_method, write) => {
  await write();
  expect(useRevisionStore.getState().revision).toBe(1);
});

test('publishes no revision after a failed write', async () => {
  await expect(repository.createTake(buildTake('t'))).rejects.toThrow();
  expect(useRevisionStore.getState().revision).toBe(0);
});

test('publishes no revision for the samples of a running take', async () => {
  await repository.appendAnalysis('t', [buildSample(0)], []);
  expect(useRevisionStore.getState().revision).toBe(0);
});
