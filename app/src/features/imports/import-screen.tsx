import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/hooks';
import type { PickedFile } from '../../device/device';
import { Button } from '../../ui/buttons';
import { Rows } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { FileImport, IMPORT_TITLE } from './file-import';

export function ImportScreen(): ReactNode {
  const { device } = useClient();
  const toast = useToast();
  const [picked, setPicked] = useState<{ key: string; file: PickedFile }>();

  async function pickFile(): Promise<void> {
    const file = await device.pickFile().catch(() => toast({ text: 'That file could not be opened' }));
    if (file) setPicked({ key: device.randomId(), file });
  }

  if (picked) return <FileImport key={picked.key} file={picked.file} onPickAnother={pickFile} />;
  return (
    <Screen title={IMPORT_TITLE} footer={<Button label="Choose file" onPress={pickFile} />}>
      <EmptyState
        icon={FileSpreadsheet}
        title="Every trip, with no retyping"
        text="One file brings in your cars, trips and earnings. Importing it again adds nothing twice."
      />
      <Rows>
        <Row
          title="1. Download it"
          subtitle="On Turo’s website, open your earnings and export your trip earnings as CSV."
        />
        <Row
          title="2. Choose it here"
          subtitle="Its name starts with trip_earnings_export. A copy saved by Excel, Numbers or Sheets works too."
        />
        <Row title="3. Check the preview" subtitle="Nothing is saved until you confirm." />
      </Rows>
    </Screen>
  );
}
