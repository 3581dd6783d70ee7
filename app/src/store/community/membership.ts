// Signing in and out, and calls made as the signed-in member.
import type { Dispatch } from '@reduxjs/toolkit';
import { SIGNED_OUT, type SignedIn } from '@core/community';
import type { Login, Registration } from '@core/communitySchemas';
import { callServer, type Call } from '@/community/http';
import { clearToken, endedTokens, readToken, saveToken } from '@/community/token';
import { newUuid } from '@/device/newUuid';
import { CodedError, toFailure } from '@/failures/Failure';
import type { RootState } from '..';
import {
  accountDeleted,
  memberSeen,
  selectMember,
  sessionEnded,
  signedOut,
  suspensionSeen,
} from '../account';

interface Access {
  dispatch: Dispatch;
  getState(): unknown;
}

export const uidIn = (state: unknown) => selectMember(state as RootState)?.uid;

async function forgetMember(uid: string, dispatch: Dispatch): Promise<void> {
  dispatch(signedOut(uid));
  await clearToken(uid);
}

/** A 401 clears the token, which brings back the sign-in prompt. */
export const asMember =
  (call: Call) =>
  async ({ dispatch, getState }: Access): Promise<unknown> => {
    const uid = uidIn(getState());
    const token = uid && (await readToken(uid));
    try {
      if (token) return await callServer(call, token);
    } catch (thrown) {
      const { code, status } = toFailure(thrown);
      if (uid && code === 'account_suspended') dispatch(suspensionSeen(uid));
      if (status !== 401) throw thrown;
    }
    // A late answer about an old token must not sign out the member who has a new one.
    if (uid && (await readToken(uid)) === token) await forgetMember(uid, dispatch);
    throw new CodedError(SIGNED_OUT, { status: 401 });
  };

/** Not mutations: a change of member empties the server's cache, which would abort them. */
export const createMembership = (store: Access) => ({
  async signIn(data: Login | Registration): Promise<void> {
    const url = 'displayName' in data ? '/auth/register' : '/auth/login';
    const { token, user } = (await callServer({ method: 'POST', url, data })) as SignedIn;
    await saveToken(user.uid, token);
    store.dispatch(memberSeen(user));
  },

  /** Takes effect here at once. The server is told as soon as it can be. */
  async signOut(uid: string): Promise<void> {
    store.dispatch(signedOut(uid));
    const token = await readToken(uid);
    if (!token) return;
    const id = newUuid();
    await endedTokens.save(id, token).finally(() => clearToken(uid));
    store.dispatch(sessionEnded(id));
  },

  async deleteAccount(uid: string): Promise<void> {
    await asMember({ method: 'DELETE', url: '/me' })(store);
    store.dispatch(accountDeleted(uid));
    await forgetMember(uid, store.dispatch);
  },
});

export async function revokeSession(id: string): Promise<void> {
  const token = await endedTokens.read(id);
  if (!token) return;
  await callServer({ method: 'POST', url: '/auth/logout' }, token).catch((thrown) => {
    // A 401 means that it has ended already.
    if (toFailure(thrown).status !== 401) throw thrown;
  });
}
