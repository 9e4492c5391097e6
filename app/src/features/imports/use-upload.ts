import { FILE_LIMIT_BYTES, FILE_TOO_LARGE, type UploadOptions, uploadOptions } from '@fleet/core/imports/upload';
import { type UploadReport, uploadReport } from '@fleet/core/imports/upload-report';
import { Refusal } from '@fleet/core/refusal';
import type { Layout } from '@fleet/core/statements/layout';
import type { RowChoices } from '@fleet/core/statements/report';
import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { type Dispatch, type SetStateAction, useId, useMemo, useState } from 'react';
import { useAccountData, useClient } from '../../data/hooks';
import type { PickedFile } from '../../device/device';
import { formBody } from './form-body';

/** The choices that change how the file is read, and so need a new preview. */
type Choices = UploadOptions & { layout?: Partial<Layout> };

export interface Upload {
  choices: Choices;
  choose(choices: Choices): void;
  /** Ticks, categories and cars. They stay on the phone until the import. */
  rowChoices: RowChoices;
  chooseRows: Dispatch<SetStateAction<RowChoices>>;
  preview: UseQueryResult<UploadReport>;
  commit: UseMutationResult<UploadReport, Error, void>;
  /** Goes from the result back to a fresh preview of the same file. */
  reopen(): void;
}

const UPLOAD_TIMEOUT_MS = 180_000;

/** Whether the server refused a file because it has rows in another currency and no importable row. */
export function isCurrencyRefusal(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'unreadable_file' && error.fields?.currency !== undefined;
}

/** The server reads the file, for the preview as for the import, so both need a connection. */
export function useUpload(file: PickedFile): Upload {
  const { send, sync } = useAccountData();
  const { randomId } = useClient().device;
  const [choices, setChoices] = useState<Choices>({});
  const [rowChoices, chooseRows] = useState<RowChoices>({});
  const attempt = useMemo(() => ({ ...choices, key: randomId(), rows: rowChoices }), [choices, rowChoices, randomId]);

  async function upload(dryRun: boolean): Promise<UploadReport> {
    if (file.contents.size > FILE_LIMIT_BYTES) throw new Refusal('too_large', FILE_TOO_LARGE);
    const { key, layout, rows, ...options } = attempt;
    const body = formBody(file.contents, dryRun ? { layout } : { layout, rows }, key);
    const { json } = await send({
      method: 'POST',
      path: '/uploads',
      // The preview names every unreadable row, and the host must agree to leave them out before importing.
      query: uploadOptions.encode({ ...options, name: file.name, skipUnreadable: true, dryRun }),
      headers: { 'Content-Type': body.type, ...(!dryRun && { 'Idempotency-Key': key }) },
      file: body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    return uploadReport.parse(json);
  }

  async function importFile(): Promise<UploadReport> {
    try {
      return await upload(false);
    } catch (error) {
      // The server stores a review item before it returns this refusal.
      if (isCurrencyRefusal(error)) await sync();
      throw error;
    }
  }

  async function previewFile(): Promise<UploadReport> {
    // A car added a moment ago must be on the server to be linked.
    await sync();
    try {
      return await upload(true);
    } catch (error) {
      // A dry run stores nothing. The import is refused in the same way, and stores the review item.
      if (isCurrencyRefusal(error)) await importFile();
      throw error;
    }
  }

  const preview = useQuery({
    queryKey: ['upload', useId(), choices],
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    queryFn: previewFile,
  });
  const commit = useMutation({ mutationFn: importFile, onSuccess: sync });
  const choose = (changed: Choices): void => setChoices({ ...choices, ...changed });

  function reopen(): void {
    chooseRows({});
    commit.reset();
    void preview.refetch();
  }

  return { choices, choose, rowChoices, chooseRows, preview, commit, reopen };
}
