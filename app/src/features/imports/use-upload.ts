import { FILE_LIMIT_BYTES, FILE_TOO_LARGE, type UploadOptions, uploadOptions } from '@fleet/core/imports/upload';
import { type UploadReport, uploadReport } from '@fleet/core/imports/upload-report';
import { Refusal } from '@fleet/core/refusal';
import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';
import { useAccountData, useClient } from '../../data/hooks';
import type { PickedFile } from '../../device/device';

export interface Upload {
  choices: UploadOptions;
  choose(choices: UploadOptions): void;
  preview: UseQueryResult<UploadReport>;
  commit: UseMutationResult<UploadReport, Error, void>;
}

const UPLOAD_TIMEOUT_MS = 180_000;

/** The server reads the file, for the preview as for the import, so both need a connection. */
export function useUpload(file: PickedFile): Upload {
  const { send, sync } = useAccountData();
  const { randomId } = useClient().device;
  const [choices, setChoices] = useState<UploadOptions>({});
  // The preview names every unreadable row, and the host must agree to leave them out before importing.
  const attempt = useMemo(
    () => ({ key: randomId(), options: { ...choices, name: file.name, skipUnreadable: true } }),
    [choices, file, randomId],
  );

  async function upload(options: UploadOptions, headers?: Record<string, string>): Promise<UploadReport> {
    if (file.contents.size > FILE_LIMIT_BYTES) throw new Refusal('too_large', FILE_TOO_LARGE);
    const query = uploadOptions.encode(options);
    const { json } = await send({
      method: 'POST',
      path: '/uploads',
      query,
      headers,
      file: file.contents,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    return uploadReport.parse(json);
  }

  const preview = useQuery({
    queryKey: ['upload', useId(), choices],
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      // A car added a moment ago must be on the server to be linked.
      await sync();
      return upload({ ...attempt.options, dryRun: true });
    },
  });
  const commit = useMutation({
    mutationFn: () => upload(attempt.options, { 'Idempotency-Key': attempt.key }),
    onSuccess: sync,
  });
  return { choices, choose: (changed) => setChoices({ ...choices, ...changed }), preview, commit };
}
