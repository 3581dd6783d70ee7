// The session token. It is given out only for the member and the server that it was issued for:
// another browser tab may have signed in as someone else, or a new build may name another server.
import { secrets } from '@/device/secrets';
import { SERVER_URL } from '@/device/serverUrl';

const KEY = 'session.v1';

const ownerOf = (name: string) => `${SERVER_URL} ${name} `;

async function readOwned(key: string, name: string): Promise<string | undefined> {
  const saved = await secrets.read(key);
  return saved?.startsWith(ownerOf(name)) ? saved.slice(ownerOf(name).length) : undefined;
}

export const saveToken = (uid: string, token: string) => secrets.write(KEY, ownerOf(uid) + token);

export const readToken = (uid: string) => readOwned(KEY, uid);

export async function clearToken(uid: string): Promise<void> {
  if (await readToken(uid)) await secrets.remove(KEY);
}

const endedKey = (id: string) => `ended-session.v1.${id}`;

/** After a sign-out a token is kept apart, for nothing but revoking it. */
export const endedTokens = {
  save: (id: string, token: string) => secrets.write(endedKey(id), ownerOf(id) + token),
  read: (id: string) => readOwned(endedKey(id), id),
  remove: (id: string) => secrets.remove(endedKey(id)),
};
