import Car from 'lucide-react-native/icons/car';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Table from 'lucide-react-native/icons/table';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/hooks';
import type { PickedFile } from '../../device/device';
import { Button } from '../../ui/buttons';
import { Rows } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { FileImport } from './file-import';
import { IMPORT_TITLE } from './preview-screen';

export function ImportScreen(): ReactNode {
  const { device } = useClient();
  const toast = useToast();
  const [picked, setPicked] = useState<{ key: string; file: PickedFile }>();

  async function pickFile(mayReplace = async () => true): Promise<void> {
    const file = await device.pickFile().catch(() => toast({ text: 'That file could not be opened' }));
    if (file && (await mayReplace())) setPicked({ key: device.randomId(), file });
  }

  if (picked) return <FileImport key={picked.key} file={picked.file} onPickFile={pickFile} />;
  return (
    <Screen title={IMPORT_TITLE} footer={<Button label="Choose file" onPress={() => pickFile()} />}>
      <EmptyState
        icon={FileSpreadsheet}
        title="Trips and costs, with no retyping"
        text="Choose a CSV file and check its preview. Nothing is saved until you confirm, and nothing is added twice."
      />
      <Rows>
        <Row
          icon={Car}
          title="Turo’s trip export or ledger"
          subtitle="On Turo’s website, open your earnings and export them as CSV. Start with trip_earnings_export: it brings your cars too."
        />
        <Row
          icon={Landmark}
          title="A bank or card statement"
          subtitle="Tick the business rows, and they become expenses."
        />
        <Row icon={Ticket} title="A toll statement" subtitle="Each toll finds its car and its trip." />
        <Row
          icon={Table}
          title="Your own spreadsheet"
          subtitle="Past expenses or trips, or another platform’s export."
        />
      </Rows>
    </Screen>
  );
}
