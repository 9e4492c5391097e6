import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { PickedFile } from '../device';

export async function pickFile(): Promise<PickedFile | undefined> {
  try {
    // Apps label CSV files in many ways, so any file may be picked and the server says what it is.
    const [{ uri, name }] = await pick();
    const fileName = name ?? 'file.csv';
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return { name: fileName, contents: await (await fetch(copy.localUri)).blob() };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}
