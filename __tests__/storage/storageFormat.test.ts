import { openLocalDatabase } from '../../src/storage/localDatabase';
import { listMessageDrafts } from '../../src/storage/messageDrafts';
import { writeEntries } from '../../src/storage/storageFormat';
import { createMemoryStorage } from '../../test/createMemoryStorage';
// What a released app has stored. Never edit it: a new format adds a migration and a new file.
import version1 from './version1.json';

const DECISION_ID = '0b9f1c52-6f0e-4a57-9d0a-3c1f5e7a8b01';

async function openStored(entries) {
  const storage = createMemoryStorage();
  await writeEntries(storage, entries);
  return openLocalDatabase(storage);
}

test('opens the records, outbox, rejections and position of version 1', async () => {
  const database = await openStored(version1);

  expect(database.get()).toMatchObject({
    serverRecords: {
      user: version1.user,
      decisions: new Map([[DECISION_ID, version1[`decision/${DECISION_ID}`]]]),
    },
    outbox: version1.outbox,
    rejections: version1.rejections,
    position: version1.position,
  });
});

test('applies the outbox of version 1', async () => {
  const { records } = (await openStored(version1)).get();

  expect(records.decisions.get(DECISION_ID)).toMatchObject({
    status: 'closed',
    tasks: [{ done: true }],
    outcome: { note: 'Two customers upgraded.' },
  });
});

test('opens the conversations of version 1', async () => {
  const database = await openStored(version1);

  const conversations = await database.loadConversations([DECISION_ID]);

  expect(conversations.get(DECISION_ID)).toEqual(
    version1[`conversation/${DECISION_ID}`],
  );
});

test('opens the drafts and settings of version 1', async () => {
  const { values } = (await openStored(version1)).get();

  expect(listMessageDrafts(values)).toMatchObject([{ text: 'Hire Sam? 🚀' }]);
  expect(values.get('value/hasStarted')).toBe(true);
  expect(values.get('device/appearance')).toBe('dark');
});

test('refuses to open a newer version', async () => {
  await expect(openStored({ ...version1, version: 2 })).rejects.toThrow(
    'storage version 2 is not the supported version 1',
  );
});
