import type { PickedFile } from '../../app/src/device/device';

export function pickFile(accept = ''): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, contents: file });
    };
    input.click();
  });
}
