// Who is signed in, and the posts still to be sent. The rest of the community loads on demand.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nullable, string, type } from 'superstruct';
import type { Author, PostContent, Role } from '@core/community';
import type { Failure } from '@/failures/Failure';
import { listOf, single } from './storage/fields';
import { withCodedFailure, type StoredSlice, type Values } from './storage/StoredSlice';

export type Member = Author & { role: Role };

export interface PendingPost {
  authorUid: string;
  content: PostContent;
  /** Why the server refused it. It is then kept for its author to edit, and not sent again. */
  refusal: Failure | null;
}

interface Account {
  member: Member | null;
  pending: PendingPost[];
}

type State = { account: Account };

const slice = createSlice({
  name: 'account',
  initialState: { member: null, pending: [] } as Account,
  reducers: {
    memberSeen(state, { payload: { uid, displayName, avatarKey, role } }: PayloadAction<Member>) {
      state.member = { uid, displayName, avatarKey, role };
    },
    signedOut(state, { payload: uid }: PayloadAction<string>) {
      if (state.member?.uid === uid) state.member = null;
    },
    accountDeleted(state, { payload: uid }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ authorUid }) => authorUid !== uid);
    },
    postQueued(state, { payload: content }: PayloadAction<PostContent>) {
      if (state.member) state.pending.push({ authorUid: state.member.uid, content, refusal: null });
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

export const { memberSeen, signedOut, accountDeleted, postQueued, postRefused, postUnqueued } =
  slice.actions;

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
