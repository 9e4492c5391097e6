import type { UploadReport } from '@fleet/core/imports/upload-report';
import type { ReactNode } from 'react';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/sheet';
import { failureText } from '../../ui/toast';
import { viewOf } from './file-views';
import { Problems } from './problems';
import type { Upload } from './use-upload';

export const IMPORT_TITLE = 'Import a file';

interface Props {
  report: UploadReport;
  upload: Upload;
  onPickAnother(): void;
}

export function PreviewScreen({ report, upload, onPickAnother }: Props): ReactNode {
  const format = useFormat();
  const confirm = useConfirm();
  const { preview, commit } = upload;
  const { Preview, isList, ...view } = viewOf(report);
  const count = view.count?.(report, upload) ?? report.created + report.updated;
  const leftOut = report.problems.filter(({ unreadable }) => unreadable);
  const cut = leftOut.find(({ cutOff }) => cutOff);
  const isReviewOnly = count === 0 && leftOut.length > 0 && leftOut.every(({ otherCurrency }) => otherCurrency);
  const emptyImportLabel = isReviewOnly ? 'Send to Needs review' : 'Finish';

  async function start(): Promise<void> {
    const lack = cut
      ? `Everything from row ${cut.row} on may be missing from your totals.`
      : 'Your totals will lack what cannot be read.';
    const question = {
      title: cut ? 'Import only part of the file?' : `Leave out ${format.count(leftOut.length, 'row')}?`,
      text: `${lack} You can import a complete file later, and nothing will be added twice.`,
      yes: cut ? 'Import this part' : 'Import the rest',
    };
    if (leftOut.length === 0 || isReviewOnly || (await confirm(question))) commit.mutate();
  }

  const another = <Button kind={cut ? 'primary' : 'neutral'} label="Choose another file" onPress={onPickAnother} />;
  const above = <Problems problems={leftOut} />;
  const below = !cut && another;
  const footer = (
    <>
      {commit.error && <Notice tone="danger">{failureText(commit.error)}</Notice>}
      {cut && another}
      <Button
        kind={cut ? 'neutral' : 'primary'}
        label={count > 0 ? `Import ${cut ? 'only ' : ''}${format.count(count, view.noun)}` : emptyImportLabel}
        busy={preview.isFetching}
        onPress={start}
      />
    </>
  );
  return (
    <Screen title={IMPORT_TITLE} fixed={isList} footer={footer}>
      {!isList && above}
      <Preview report={report} upload={upload} {...(isList && { above, below })} />
      {!isList && below}
    </Screen>
  );
}
