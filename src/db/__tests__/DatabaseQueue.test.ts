import { openTestDatabase } from '../../../test/support/openTestDatabase';
import { openDatabaseQueue } from '../DatabaseQueue';
import { listFavorites, saveFavorite } from '../repositories/favoriteRepository';

const openQueue = () => openDatabaseQueue(async () => openTestDatabase());
const addFavorite = (database, movementId) => saveFavorite(database, { movementId, createdAt: 0 });

async function failAfterWriting(database) {
  await addFavorite(database, 'tree');
  throw new Error('Injected failure');
}

test('concurrent writes both commit', async () => {
  const queue = await openQueue();
  await Promise.all(['tree', 'cobra'].map((id) => queue.write((database) => addFavorite(database, id))));
  expect(await queue.read(listFavorites)).toHaveLength(2);
});

test('a read never sees the rows of a write that is rolled back', async () => {
  const queue = await openQueue();
  const [write, read] = await Promise.allSettled([queue.write(failAfterWriting), queue.read(listFavorites)]);
  expect([write.status, read.value]).toEqual(['rejected', []]);
});

test('a full disk rejects with its cause, and the queue works again once there is space', async () => {
  const queue = await openQueue();
  const fillDisk = async (database) => {
    for (let index = 0; index < 500; index++) await addFavorite(database, `movement-${index}`);
  };
  await queue.read((database) => database.execAsync('PRAGMA max_page_count = 1'));
  await expect(queue.write(fillDisk)).rejects.toMatchObject({ code: 'SQLITE_FULL' });

  await queue.read((database) => database.execAsync('PRAGMA max_page_count = 10000'));
  await queue.write(fillDisk);
  expect(await queue.read(listFavorites)).toHaveLength(500);
});

test('a transaction that a failed ROLLBACK left open fails one write, and is not committed', async () => {
  const queue = await openQueue();
  await queue.read((database) => database.execAsync("BEGIN; INSERT INTO favorites VALUES ('tree', 0)"));
  const addCobra = () => queue.write((database) => addFavorite(database, 'cobra'));

  await expect(addCobra()).rejects.toMatchObject({ message: 'cannot start a transaction within a transaction' });
  await addCobra();

  expect(await queue.read(listFavorites)).toMatchObject([{ movementId: 'cobra' }]);
});
