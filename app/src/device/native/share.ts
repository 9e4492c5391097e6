import { fromByteArray } from 'base64-js';
import files from 'react-native-blob-util';
import Share from 'react-native-share';
import type { OutgoingFile } from '../device';

export async function share({ name, type, contents }: OutgoingFile): Promise<void> {
  const path = `${files.fs.dirs.CacheDir}/${name.replace(/[^\w.-]+/g, '-')}`;
  if (typeof contents === 'string') await files.fs.writeFile(path, contents, 'utf8');
  else await files.fs.writeFile(path, fromByteArray(contents), 'base64');
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}
