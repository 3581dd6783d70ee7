// Signing in and out, and calls made as the signed-in member.
import type { Dispatch } from '@reduxjs/toolkit';
import { SIGNED_OUT, type SignedIn } from '@core/community';
import type { Login, Registration } from '@core/communitySchemas';
import { callServer, type Call } from '@/community/http';
import { clearToken, readToken, saveToken } from '@/community/token';
import { CodedError, toFailure } from '@/failures/Failure';
import { logged } from '@/failures/log';
import type { RootState } from '..';
import { accountDeleted, memberSeen, selectMember, signedOut } from '../account';
import type { Work } from '../api';

export const uidIn = (state: unknown) => selectMember(state as RootState)?.uid;

async function forgetMember(uid: string, dispatch: Dispatch): Promise<void> {
  dispatch(signedOut(uid));
  await clearToken(uid);
}

/** A 401 clears the token, which brings back the sign-in prompt. */
export const asMember =
  (call: Call): Work =>
  async ({ dispatch, getState }) => {
    const uid = uidIn(getState());
    const token = uid && (await readToken(uid));
    try {
      if (token) return await callServer(call, token);
    } catch (thrown) {
      if (toFailure(thrown).status !== 401) throw thrown;
    }
    // A late answer about an old token must not sign out the member who has a new one.
    if (uid && (await readToken(uid)) === token) await forgetMember(uid, dispatch);
    throw new CodedError(SIGNED_OUT, { status: 401 });
  };

export const signIn =
  (data: Login | Registration): Work =>
  async ({ dispatch }) => {
    const url = 'displayName' in data ? '/auth/register' : '/auth/login';
    const { token, user } = (await callServer({ method: 'POST', url, data })) as SignedIn;
    await saveToken(user.uid, token);
    dispatch(memberSeen(user));
  };

/** Takes effect here at once, whether or not the server can be told. */
export const signOut =
  (uid: string): Work =>
  async ({ dispatch }) => {
    dispatch(signedOut(uid));
    const token = await readToken(uid);
    await clearToken(uid);
    await callServer({ method: 'POST', url: '/auth/logout' }, token).catch(logged('signing out'));
  };

export const deleteAccount =
  (uid: string): Work =>
  async (api) => {
    await asMember({ method: 'DELETE', url: '/me' })(api);
    api.dispatch(accountDeleted(uid));
    await forgetMember(uid, api.dispatch);
  };
