// Who is signed in, and the posts still to be sent. The rest of the community loads on demand.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Author, PostContent, Role } from '@core/community';
import type { RootState } from '.';
import { isListOf, isShape, isString, orNull, persisted } from './persisted';

export type Member = Author & { role: Role };

export interface PendingPost {
  authorUid: string;
  content: PostContent;
  /** Why the server refused it. It is then kept for its author to edit, and not sent again. */
  refusal: string | null;
}

const slice = createSlice({
  name: 'account',
  initialState: { member: null as Member | null, pending: [] as PendingPost[] },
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
    postRefused(state, { payload }: PayloadAction<{ id: string; message: string }>) {
      const post = state.pending.find(({ content }) => content.id === payload.id);
      if (post) post.refusal = payload.message;
    },
    postUnqueued(state, { payload: id }: PayloadAction<string>) {
      state.pending = state.pending.filter(({ content }) => content.id !== id);
    },
  },
});

export const { memberSeen, signedOut, accountDeleted, postQueued, postRefused, postUnqueued } =
  slice.actions;

export const accountReducer = persisted('account', slice.reducer, {
  member: orNull(isShape({ uid: isString, displayName: isString })),
  pending: isListOf(
    isShape({ authorUid: isString, content: isShape({ id: isString, caption: isString }) }),
  ),
});

export const selectMember = (state: RootState) => state.account.member;

export const selectOwnPending = createSelector(
  selectMember,
  (state: RootState) => state.account.pending,
  (member, pending) => pending.filter(({ authorUid }) => authorUid === member?.uid),
);

export const selectNextToSend = (state: RootState) =>
  selectOwnPending(state).find(({ refusal }) => !refusal)?.content;
