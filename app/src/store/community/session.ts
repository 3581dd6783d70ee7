// Signing in and out, and calls made as the signed-in member.
import { SIGNED_OUT, type SignedIn } from '@core/community';
import type { Login, Registration } from '@core/communitySchemas';
import { callServer, type Answer, type Call } from '@/community/http';
import { clearToken, readToken, saveToken } from '@/community/token';
import { store } from '..';
import { accountDeleted, memberSeen, selectMember, signedOut } from '../account';

export const currentUid = () => selectMember(store.getState())?.uid;

const ENDED: Answer = { error: { status: 401, code: SIGNED_OUT, message: 'Sign in to continue' } };

async function forgetSession(uid: string): Promise<void> {
  store.dispatch(signedOut(uid));
  await clearToken(uid);
}

/** A 401 clears the token, which brings back the sign-in prompt. */
export async function callAsMember(call: Call): Promise<Answer> {
  const uid = currentUid();
  if (!uid) return ENDED;
  const token = await readToken(uid);
  const answer = token ? await callServer(call, token) : ENDED;
  if (answer.error?.status !== 401) return answer;
  // A late answer about an old token must not end the session that replaced it.
  if ((await readToken(uid)) === token) await forgetSession(uid);
  return ENDED;
}

/** Rejects with a Failure. */
export async function signIn(data: Login | Registration): Promise<void> {
  const url = 'displayName' in data ? '/auth/register' : '/auth/login';
  const answer = await callServer({ method: 'POST', url, data });
  if (answer.error) throw answer.error;
  const { token, user } = answer.data as SignedIn;
  await saveToken(user.uid, token);
  store.dispatch(memberSeen(user));
}

/** Takes effect here at once, whether or not the server can be told. */
export async function signOut(uid: string): Promise<void> {
  store.dispatch(signedOut(uid));
  const token = await readToken(uid);
  await clearToken(uid);
  await callServer({ method: 'POST', url: '/auth/logout' }, token);
}

/** Rejects with a Failure. */
export async function deleteAccount(uid: string): Promise<void> {
  const { error } = await callAsMember({ method: 'DELETE', url: '/me' });
  if (error) throw error;
  store.dispatch(accountDeleted(uid));
  await forgetSession(uid);
}
