import uuid from 'react-native-uuid';

import { ID_LENGTH } from '@/logic/models/fields';

/** Returns the first `ID_LENGTH` base64url characters of a version 4 UUID's bytes. */
export function createId(): string {
  const base64 = btoa(String.fromCharCode(...uuid.v4(undefined, [])));
  return base64.replaceAll('+', '-').replaceAll('/', '_').slice(0, ID_LENGTH);
}
