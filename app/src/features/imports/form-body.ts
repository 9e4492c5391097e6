/**
 * A `multipart/form-data` body of a file and the host's choices. It is joined here because React Native's
 * `FormData` cannot hold a `Blob`. The boundary must be in lower case, as a blob's type is.
 */
export function formBody(file: Blob, choices: unknown, boundary: string): Blob {
  const part = (names: string): string => `--${boundary}\r\nContent-Disposition: form-data; ${names}\r\n\r\n`;
  const head = `${part('name="choices"')}${JSON.stringify(choices)}\r\n${part('name="file"; filename="file"')}`;
  const options = { type: `multipart/form-data; boundary=${boundary}`, lastModified: 0 };
  return new Blob([head, file, `\r\n--${boundary}--\r\n`], options);
}
