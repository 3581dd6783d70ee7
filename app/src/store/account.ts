// Who is signed in, and what the server is still to be told. The rest of the community loads on demand.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nullable, string, type } from 'superstruct';
import type { Account as OwnAccount, Author, PostContent } from '@core/community';
import type { Failure } from '@/failures/Failure';
import { listOf, single } from './storage/fields';
import { withCodedFailure, type StoredSlice, type Values } from './storage/StoredSlice';

export type Member = Author &
  Pick<OwnAccount, 'role'> &
  Partial<Pick<OwnAccount, 'suspended' | 'unseenHiddenPosts'>>;

export interface PendingPost {
  authorUid: string;
  content: PostContent;
  /** Why the server refused it. It is then kept for its author to edit, and not sent again. */
  refusal: Failure | null;
}

interface Account {
  member: Member | null;
  pending: PendingPost[];
  /** Pending posts that were deleted. The server may have them, or be about to. */
  withdrawn: { authorUid: string; id: string }[];
  /** Names the tokens of sign-outs that the server has not heard of. */
  endedSessions: string[];
  /** The post that is on its first try, and so has not failed. */
  sharingId: string | null;
}

type State = { account: Account };

const slice = createSlice({
  name: 'account',
  initialState: {
    member: null,
    pending: [],
    withdrawn: [],
    endedSessions: [],
    sharingId: null,
  } as Account,
  reducers: {
    memberSeen(state, { payload }: PayloadAction<Member>) {
      const { uid, displayName, avatarKey, role, suspended, unseenHiddenPosts } = payload;
      state.member = { uid, displayName, avatarKey, role, suspended, unseenHiddenPosts };
    },
    suspensionSeen(state, { payload: uid }: PayloadAction<string>) {
      if (state.member?.uid === uid) state.member.suspended = true;
    },
    sessionEnded(state, { payload: id }: PayloadAction<string>) {
      state.endedSessions.push(id);
    },
    sessionRevoked(state, { payload: id }: PayloadAction<string>) {
      state.endedSessions = state.endedSessions.filter((ended) => ended !== id);
    },
    signedOut(state, { payload: uid }: PayloadAction<string>) {
      if (state.member?.uid === uid) state.member = null;
    },
    accountDeleted(state, { payload: uid }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ authorUid }) => authorUid !== uid);
      state.withdrawn = state.withdrawn.filter(({ authorUid }) => authorUid !== uid);
    },
    postQueued(state, { payload: content }: PayloadAction<PostContent>) {
      if (state.member) state.pending.push({ authorUid: state.member.uid, content, refusal: null });
      state.sharingId = content.id;
    },
    postTried(state, { payload: id }: PayloadAction<string>) {
      if (state.sharingId === id) state.sharingId = null;
    },
    postWithdrawn(state, { payload: id }: PayloadAction<string>) {
      const post = state.pending.find(({ content }) => content.id === id);
      state.pending = state.pending.filter((other) => other !== post);
      if (state.member && !post?.refusal) state.withdrawn.push({ authorUid: state.member.uid, id });
    },
    withdrawalSent(state, { payload: id }: PayloadAction<string>) {
      state.withdrawn = state.withdrawn.filter((post) => post.id !== id);
    },
    postRefused(state, { payload }: PayloadAction<{ id: string; failure: Failure }>) {
      const post = state.pending.find(({ content }) => content.id === payload.id);
      if (post) post.refusal = payload.failure;
    },
    postUnqueued(state, { payload: id }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ content }) => content.id !== id);
    },
  },
});

export const {
  memberSeen,
  suspensionSeen,
  signedOut,
  sessionEnded,
  sessionRevoked,
  accountDeleted,
  postQueued,
  postTried,
  postRefused,
  postUnqueued,
  postWithdrawn,
  withdrawalSent,
} = slice.actions;

const codeRefusals = (saved: Values): Values => ({
  ...saved,
  pending: [saved.pending ?? []].flat().map((post) => withCodedFailure(post, 'refusal')),
});

export const storedAccount: StoredSlice<Account> = {
  slice,
  migrations: [codeRefusals],
  fields: {
    member: single(nullable(type({ uid: string(), displayName: string() }))),
    pending: listOf<PendingPost>(
      type({
        authorUid: string(),
        content: type({ id: string(), caption: string() }),
        refusal: nullable(type({ code: string() })),
      }),
      ({ content }) => content.id,
    ),
    withdrawn: listOf<{ id: string }>(type({ authorUid: string(), id: string() }), ({ id }) => id),
    endedSessions: listOf<string>(string(), (id) => id),
  },
};

export const selectMember = (state: State) => state.account.member;

export const selectOwnPending = createSelector(
  selectMember,
  (state: State) => state.account.pending,
  (member, pending) => pending.filter(({ authorUid }) => authorUid === member?.uid),
);

export const selectNextToSend = (state: State) =>
  selectOwnPending(state).find(({ refusal }) => !refusal)?.content;

export const selectNextWithdrawn = ({ account }: State) =>
  account.withdrawn.find(({ authorUid }) => authorUid === account.member?.uid)?.id;

export const selectNextEndedSession = ({ account }: State): string | undefined =>
  account.endedSessions[0];

export const selectHasUnsent = (state: State) =>
  [selectNextToSend, selectNextWithdrawn, selectNextEndedSession].some((select) => select(state));
