// Bookmarks, notes and plans as screens read and change them. The database is the only lasting copy.
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AyahRef } from '@core/reference';
import { t } from '@/messages';
import { loadAyah, type Ayah } from '@/quran/surahText';
import { withArabic } from '@/quran/withArabic';
import type { Bookmark } from '@/study/bookmarks';
import type { Item } from '@/study/items';
import type { Note } from '@/study/notes';
import type { Plan, PlanDraft } from '@/study/plans';
import type { Rating, Schedule } from '@/study/schedule';
import type { Study } from '@/study/Study';
import { deviceApi } from './api';

export type SavedKind = 'bookmarks' | 'notes';
export type ShownBookmark = Bookmark & { textArabic: string };

/** The marks on the Reader's rows. */
interface SurahMarks {
  bookmarked: number[];
  noteIds: Record<number, string>;
}

/** The database's code loads on first use. */
export const inStudy =
  <Result>(work: (study: Study) => Promise<Result>) =>
  async () =>
    work(await (await import('@/study/openStudy')).openStudy());

export const studyApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    marks: build.query<SurahMarks, number>({
      query: (surah) =>
        inStudy(async ({ bookmarks, notes }) => ({
          bookmarked: await bookmarks.ayahsIn(surah),
          noteIds: await notes.latestIn(surah),
        })),
      providesTags: ['Bookmarks', 'Notes'],
    }),
    /** With no kind chosen: the bookmarks, or the notes if there are only those. */
    saved: build.query<
      { kind: SavedKind; rows: (ShownBookmark | Note)[] },
      { chosen?: SavedKind; limit: number }
    >({
      query: ({ chosen, limit }) =>
        inStudy(async ({ bookmarks, notes }) => {
          const marked = chosen === 'notes' ? [] : await withArabic(await bookmarks.list(limit));
          const noted = chosen === 'bookmarks' || marked.length > 0 ? [] : await notes.list(limit);
          const kind = chosen ?? (noted.length > 0 ? 'notes' : 'bookmarks');
          return { kind, rows: [...marked, ...noted] };
        }),
      providesTags: ['Bookmarks', 'Notes'],
    }),

    folders: build.query<string[], void>({
      query: () => inStudy(({ bookmarks }) => bookmarks.folders()),
      providesTags: ['Bookmarks'],
    }),
    markAyah: build.mutation<unknown, AyahRef>({
      query: (ref) => inStudy(({ bookmarks }) => bookmarks.add(ref)),
      invalidatesTags: ['Bookmarks'],
    }),
    /** Answers how many folders held the ayah. One tap never empties several, so then it stays. */
    unmarkAyah: build.mutation<number, AyahRef>({
      query: (ref) =>
        inStudy(async ({ bookmarks }) => {
          const held = await bookmarks.ofAyah(ref);
          if (held.length === 1) await bookmarks.remove(held[0]!.id);
          return held.length;
        }),
      invalidatesTags: ['Bookmarks'],
    }),
    moveBookmark: build.mutation<unknown, { id: string; folderName: string }>({
      query: ({ id, folderName }) =>
        inStudy(({ bookmarks }) => bookmarks.move(id, folderName, t('study.defaultFolder'))),
      invalidatesTags: ['Bookmarks'],
    }),
    deleteBookmark: build.mutation<unknown, string>({
      query: (id) => inStudy(({ bookmarks }) => bookmarks.remove(id)),
      invalidatesTags: ['Bookmarks'],
    }),

    /** Opens the database for a new note too, so that a refusal comes before anything is typed. */
    noteToEdit: build.query<{ ayah: Ayah; note?: Note }, AyahRef & { id?: string }>({
      query: ({ id, ...ref }) =>
        inStudy(async ({ notes }) => ({
          note: id ? await notes.get(id) : undefined,
          ayah: await loadAyah(ref),
        })),
    }),
    saveNote: build.mutation<unknown, { ref: AyahRef; id?: string; body: string }>({
      query: ({ ref, id, body }) =>
        inStudy(({ notes }) => (id ? notes.edit(id, body) : notes.add(ref, body))),
      invalidatesTags: ['Notes'],
    }),
    deleteNote: build.mutation<unknown, string>({
      query: (id) => inStudy(({ notes }) => notes.remove(id)),
      invalidatesTags: ['Notes'],
    }),

    plans: build.query<Plan[], void>({
      query: () => inStudy(({ plans }) => plans.list()),
      providesTags: ['Plans'],
    }),
    plan: build.query<{ plan: Plan; items: Item[]; now: number }, { id: string; limit: number }>({
      query: ({ id, limit }) =>
        inStudy(async ({ plans, items }) => ({
          plan: await plans.get(id),
          items: await items.list(id, limit),
          now: Date.now(),
        })),
      providesTags: ['Plans'],
    }),
    /** Has no tag: the ayah on screen must not change until the session moves on. */
    nextReview: build.query<
      { plan: Plan; next?: { item: Item; text: string } },
      { planId: string; from: AyahRef; early: boolean }
    >({
      query: ({ planId, from, early }) =>
        inStudy(async ({ plans, items }) => {
          const plan = await plans.get(planId);
          const item = await items.next(planId, from, early);
          return { plan, next: item && { item, text: (await loadAyah(item)).textArabic } };
        }),
    }),
    createPlan: build.mutation<string, PlanDraft>({
      query: (draft) => inStudy(({ plans }) => plans.create(draft)),
      invalidatesTags: ['Plans'],
    }),
    /** Answers false if the plan has the ayah already. */
    addToPlan: build.mutation<boolean, { id: string; ref: AyahRef }>({
      query: ({ id, ref }) => inStudy(({ plans }) => plans.addAyah(id, ref)),
      invalidatesTags: ['Plans'],
    }),
    deletePlan: build.mutation<unknown, string>({
      query: (id) => inStudy(({ plans }) => plans.remove(id)),
      invalidatesTags: ['Plans'],
    }),
    rate: build.mutation<Schedule, { item: Item; rating: Rating }>({
      query: ({ item, rating }) => inStudy(({ items }) => items.rate(item.planId, item, rating)),
      invalidatesTags: ['Plans'],
    }),
  }),
});

type State = { deviceApi: ReturnType<typeof deviceApi.reducer> };

// One selector per surah, shared by its rows: a query hook in each would slow every recited word.
const marksOf = weakMapMemoize((surah: number) => studyApi.endpoints.marks.select(surah));

export const selectIsBookmarked = (state: State, { surah, ayah }: AyahRef) =>
  marksOf(surah)(state).data?.bookmarked.includes(ayah) ?? false;

export const selectNoteId = (state: State, { surah, ayah }: AyahRef) =>
  marksOf(surah)(state).data?.noteIds[ayah];
