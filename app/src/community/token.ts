// The session token. It is given out only for the member and the server that it was issued for:
// another browser tab may have signed in as someone else, or a new build may name another server.
import { secrets } from '@/device/secrets';
import { SERVER_URL } from '@/device/serverUrl';

const KEY = 'session.v1';

const ownerOf = (uid: string) => `${SERVER_URL} ${uid} `;

export const saveToken = (uid: string, token: string) => secrets.write(KEY, ownerOf(uid) + token);

export async function readToken(uid: string): Promise<string | undefined> {
  const saved = await secrets.read(KEY);
  return saved?.startsWith(ownerOf(uid)) ? saved.slice(ownerOf(uid).length) : undefined;
}

export async function clearToken(uid: string): Promise<void> {
  if (await readToken(uid)) await secrets.remove(KEY);
}
