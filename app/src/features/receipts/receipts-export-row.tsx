import type { Expense } from '@fleet/core/expenses/expense';
import { archiveEntries } from '@fleet/core/receipts/archive';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useMemo } from 'react';
import { useAccountData, useRecords } from '../../data/hooks';
import type { OutgoingFile } from '../../device/device';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { ExportRow } from '../exports/export-row';

const DOWNLOAD_TIMEOUT_MS = 300_000;

/** Shares a report's receipts as one archive. */
export function ReceiptsExportRow({ expenses, fileName }: { expenses: Expense[]; fileName: string }): ReactNode {
  const { send, sync, images } = useAccountData();
  const receipts = useRecords('receipts');
  const format = useFormat();
  const entries = useMemo(() => archiveEntries(expenses, receipts), [expenses, receipts]);

  async function makeFile(): Promise<OutgoingFile> {
    // The server makes the archive, so it must first have what this phone still holds.
    await sync();
    await images.upload();
    const json = { expenseIds: entries.map(({ expenseId }) => expenseId) };
    const reply = await send({
      method: 'POST',
      path: '/receipts/archive',
      json,
      wantsBytes: true,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    return { name: `${fileName}-receipts.zip`, type: 'application/zip', contents: reply.bytes ?? '' };
  }

  if (entries.length === 0) return <Row icon={Paperclip} title="Receipts" subtitle="None of these expenses has one" />;
  return (
    <ExportRow
      needsConnection
      icon={Paperclip}
      title="Receipts"
      subtitle={`${format.count(entries.length, 'photo')}, named to match the itemised rows`}
      makeFile={makeFile}
    />
  );
}
