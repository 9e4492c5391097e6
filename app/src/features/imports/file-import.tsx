import { isRefusal, Refusal } from '@fleet/core/refusal';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountData } from '../../data/hooks';
import type { PickedFile } from '../../device/device';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { EmptyState, Notice, Working } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { failureText } from '../../ui/toast';
import { viewOf } from './file-views';
import { OtherCurrencyNotice, OtherCurrencyResult } from './other-currency';
import { IMPORT_TITLE, PreviewScreen } from './preview-screen';
import { useDiscardGuard } from './use-discard-guard';
import { isCurrencyRefusal, type Upload, useUpload } from './use-upload';

interface Props {
  file: PickedFile;
  /** Once another file is picked, `mayReplace` decides whether it takes this one's place. */
  onPickFile(mayReplace: () => Promise<boolean>): void;
}

/** Takes one file from its preview to its result. */
export function FileImport({ file, onPickFile }: Props): ReactNode {
  const upload = useUpload(file);
  const mayDiscard = useDiscardGuard(upload);
  const onPickAnother = (): void => onPickFile(mayDiscard);
  const { preview, commit } = upload;
  const another = (
    <Button
      kind={isRefusal(preview.error, 'unreadable_file') ? 'primary' : 'neutral'}
      label="Choose another file"
      onPress={onPickAnother}
    />
  );

  if (commit.data) {
    const { Result } = viewOf(commit.data);
    return (
      <Screen title={IMPORT_TITLE} footer={another}>
        <OtherCurrencyNotice problems={commit.data.problems} />
        <Result report={commit.data} upload={upload} onPickAnother={onPickAnother} />
      </Screen>
    );
  }
  if (isCurrencyRefusal(commit.error ?? preview.error))
    return (
      <Screen title={IMPORT_TITLE} footer={another}>
        <OtherCurrencyResult fileName={file.name} />
      </Screen>
    );
  if (commit.isPending)
    return (
      <Screen title={IMPORT_TITLE}>
        <Importing />
      </Screen>
    );
  if (preview.error)
    return (
      <Screen title={IMPORT_TITLE} footer={another}>
        <NotRead fileName={file.name} error={preview.error} upload={upload} />
      </Screen>
    );
  if (!preview.data)
    return (
      <Screen title={IMPORT_TITLE}>
        <Card>
          <Working text={`Reading ${file.name}…`} />
        </Card>
      </Screen>
    );
  return <PreviewScreen report={preview.data} upload={upload} onPickAnother={onPickAnother} />;
}

function NotRead({ fileName, error, upload }: { fileName: string; error: Error; upload: Upload }): ReactNode {
  if (isRefusal(error, 'ambiguous_dates')) {
    return (
      <EmptyState icon={CalendarDays} title="Which comes first?" text={error.message}>
        <Button kind="secondary" label="Month first" onPress={() => upload.choose({ dateOrder: 'month-first' })} />
        <Button kind="secondary" label="Day first" onPress={() => upload.choose({ dateOrder: 'day-first' })} />
      </EmptyState>
    );
  }
  return (
    <>
      <Notice tone="danger">{failureText(error)}</Notice>
      <Text color="muted">Nothing was imported from {fileName}.</Text>
      {!(error instanceof Refusal) && (
        <Button label="Try again" busy={upload.preview.isFetching} onPress={upload.preview.refetch} />
      )}
    </>
  );
}

function Importing(): ReactNode {
  const fetched = useStore(useAccountData().status, (status) => status.fetched);
  const format = useFormat();
  return (
    <Card>
      <Working text={fetched > 0 ? `Copying to this phone… ${format.count(fetched, 'record')}` : 'Saving…'} />
    </Card>
  );
}
