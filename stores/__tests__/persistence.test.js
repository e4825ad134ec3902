import { createFakeStorageAdapter } from '../../dev/fakes/storage.js';
import { logger } from '../../utils/logger.js';
import { createStores } from '../index.js';
import { createPersistence, createRecordFormat } from '../persistence.js';

let storage;
beforeEach(() => {
  storage = createFakeStorageAdapter();
  jest.spyOn(logger, 'warn').mockImplementation();
});

async function restoreStores() {
  const stores = createStores();
  const persistence = createPersistence(stores, storage);
  await persistence.restoreStores();
  return { stores, persistence };
}

test('only the persisted fields of a store are restored', async () => {
  const { stores, persistence } = await restoreStores();
  stores.links.setState({ pendingInviteCode: 'K7MP4XRD', pendingGroupId: 'group-1' });
  await persistence.waitForWrites();

  const restored = await restoreStores();

  expect(restored.stores.links.getState()).toMatchObject({
    pendingInviteCode: 'K7MP4XRD',
    pendingGroupId: null,
  });
});

test('a version 1 record opens, although another record is damaged', async () => {
  await storage.setItem('hereabouts.groups', '{"version":1,"da');
  await storage.setItem('hereabouts.clock', '{"version":1,"data":{"offsetMs":5000}}');

  const { stores } = await restoreStores();

  expect(stores.groups.getState().groupsById).toEqual({});
  expect(stores.clock.getState().offsetMs).toBe(5000);
});

test('a failed write does not block the next', async () => {
  const { stores, persistence } = await restoreStores();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  stores.clock.setState({ offsetMs: 1 });
  await persistence.waitForWrites();

  stores.clock.setState({ offsetMs: 2 });
  await persistence.waitForWrites();

  expect((await restoreStores()).stores.clock.getState().offsetMs).toBe(2);
});

test.each([
  [1, { steps: [2, 3] }],
  [2, { steps: [3] }],
  [3, { steps: [] }],
  [4, null],
])('at version 3, a record of version %d is read as %j', (version, expectedData) => {
  const migrations = [2, 3].map((step) => (data) => ({ steps: [...data.steps, step] }));
  const { parseRecord } = createRecordFormat('example', migrations);

  expect(parseRecord(JSON.stringify({ version, data: { steps: [] } }))).toEqual(expectedData);
});
