import type { Account } from '@fleet/core/account/account';
import type { EditContext } from '@fleet/core/edits/edit';
import type { Problem, UploadOptions } from '@fleet/core/imports/upload';
import type { UploadReport } from '@fleet/core/imports/upload-report';
import type { StatementChoices } from '@fleet/core/statements/report';
import type { Scope } from '../db/scope';
import type { Write } from '../records/write';
import type { Table } from './table';

export interface Upload {
  account: Account;
  options: UploadOptions;
  choices: StatementChoices;
  lookUp<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

export interface ReadFile {
  /** How many rows could be read. */
  rowCount: number;
  problems: Problem[];
  /** The host can set its columns, so it gets a preview even if no row can be read yet. */
  canBeRemapped?: boolean;
  /** Reports what the file does to the account, and does it when given a `write`. A preview is thus never wrong. */
  apply(scope: Scope & EditContext, write?: Write): Promise<UploadReport>;
}

/** One kind of file that `POST /uploads` takes. */
export interface FileKind {
  isHeader(columnKeys: string[]): boolean;
  /** The refusal of a file that has nothing below its header. */
  whenEmpty: string;
  /** Runs before the account is locked. */
  read(table: Table, upload: Upload): Promise<ReadFile>;
}
