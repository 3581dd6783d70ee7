// Notes that are typed but not saved, kept through a reload or a kill.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { intersection, optional, string, type } from 'superstruct';
import { formatRef, type AyahRef } from '@core/reference';
import { ayahRef } from './listening';
import { recordOf } from './storage/fields';
import type { StoredSlice } from './storage/StoredSlice';

/** A saved note, or with no id a new one on the ayah. */
type Subject = AyahRef & { id?: string };

export interface NoteDraft extends Subject {
  body: string;
  /** The saved text when the typing began. */
  startedFrom: string;
}

interface NoteDrafts {
  bySubject: Record<string, NoteDraft>;
}

export type WithNoteDrafts = { noteDrafts: NoteDrafts };

const keyOf = (subject: Subject) => `${formatRef(subject)} ${subject.id ?? 'new'}`;

const slice = createSlice({
  name: 'noteDrafts',
  initialState: { bySubject: {} } as NoteDrafts,
  reducers: {
    noteTyped({ bySubject }, { payload }: PayloadAction<NoteDraft>) {
      if (payload.body.trim() === payload.startedFrom) delete bySubject[keyOf(payload)];
      else bySubject[keyOf(payload)] = payload;
    },
    draftDropped({ bySubject }, { payload }: PayloadAction<Subject>) {
      delete bySubject[keyOf(payload)];
    },
  },
});

export const { noteTyped, draftDropped } = slice.actions;

export const selectNoteDraft = ({ noteDrafts }: WithNoteDrafts, subject: Subject) =>
  noteDrafts.bySubject[keyOf(subject)];

const draft = type({ id: optional(string()), body: string(), startedFrom: string() });

export const storedNoteDrafts: StoredSlice<NoteDrafts> = {
  slice,
  fields: { bySubject: recordOf(intersection([ayahRef, draft])) },
};
