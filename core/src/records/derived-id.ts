import { v5 } from 'uuid';

const NAMESPACE = '5f0c1d52-6a5e-4b0f-9d55-0d3c8f7a41be';

/** The id of a record that another one owns. The phone and the server each arrive at it by themselves. */
export function derivedId(ownerId: string, role: string): string {
  return v5(`${ownerId} ${role}`, NAMESPACE);
}
