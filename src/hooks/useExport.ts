import { useMutation } from '@tanstack/react-query';
import { useClient } from '../context/ClientContext';
import { useServices } from '../context/ServicesContext';
import { type DataExport, buildDataExport } from '../domain/dataExport';
import { toCalendarDate } from '../domain/deadline';
import { formatJournal } from '../domain/journal';
import type { LocalDatabase } from '../storage/localDatabase';
import { listMessageDrafts } from '../storage/messageDrafts';

const FORMATS = {
  markdown: {
    extension: 'md',
    mimeType: 'text/markdown',
    serialize: formatJournal,
  },
  json: {
    extension: 'json',
    mimeType: 'application/json',
    serialize: (data: DataExport) => `${JSON.stringify(data, null, 2)}\n`,
  },
};

type ExportFormat = keyof typeof FORMATS;

/** Returns a mutation that hands the device's data to the share sheet as one file. */
export function useExport() {
  const { database } = useClient();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (format: ExportFormat) => {
      const { extension, mimeType, serialize } = FORMATS[format];
      const now = new Date();
      await sharing.shareFile({
        name: `firmday-${toCalendarDate(now)}.${extension}`,
        mimeType,
        content: serialize(await loadDataExport(database, now)),
      });
    },
  });
}

async function loadDataExport(
  database: LocalDatabase,
  now: Date,
): Promise<DataExport> {
  await database.loadDeferredDecisions();
  const { records, values, rejections } = database.get();
  const conversations = await database.loadConversations([
    ...records.decisions.keys(),
  ]);
  return buildDataExport(
    {
      user: records.user,
      decisions: [...records.decisions.values()],
      conversations,
      drafts: listMessageDrafts(values),
      rejections,
    },
    now,
  );
}
