// Bookmarks, notes and plans as screens read and change them. The database is the only lasting copy.
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AyahRef } from '@core/reference';
import { CodedError } from '@/failures/Failure';
import { t } from '@/messages';
import { loadAyah, type Ayah } from '@/quran/surahText';
import { withArabic } from '@/quran/withArabic';
import type { Bookmark } from '@/study/bookmarks';
import type { Item, SessionKind } from '@/study/items';
import type { Note } from '@/study/notes';
import type { Plan, PlanDraft, PlanOptions } from '@/study/plans';
import type { Rating, Schedule } from '@/study/schedule';
import type { Study } from '@/study/Study';
import { deviceApi } from './api';
import { selectNoteDraft, type WithNoteDrafts } from './noteDrafts';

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

/** The key of the screen that asks. What it has read is then its own, and never changes under it. */
type ForScreen = { screenKey: string };

const folderNamed = ({ bookmarks }: Study, typed: string) =>
  bookmarks.folderNamed(typed, t('study.defaultFolder'));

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
    bookmarksOf: build.query<Bookmark[], AyahRef>({
      query: (ref) => inStudy(({ bookmarks }) => bookmarks.ofAyah(ref)),
      providesTags: ['Bookmarks'],
    }),
    markAyah: build.mutation<unknown, AyahRef & { folderName?: string }>({
      query: ({ folderName, ...ref }) =>
        inStudy(async (study) =>
          folderName === undefined
            ? study.bookmarks.add(ref)
            : study.bookmarks.add(ref, await folderNamed(study, folderName)),
        ),
      invalidatesTags: ['Bookmarks'],
    }),
    /** Answers the ayah's bookmarks. One tap never empties several folders, so then they stay. */
    unmarkAyah: build.mutation<Bookmark[], AyahRef>({
      query: (ref) =>
        inStudy(async ({ bookmarks }) => {
          const held = await bookmarks.ofAyah(ref);
          if (held.length === 1) await bookmarks.remove(held[0]!.id);
          return held;
        }),
      invalidatesTags: ['Bookmarks'],
    }),
    moveBookmark: build.mutation<unknown, { id: string; folderName: string }>({
      query: ({ id, folderName }) =>
        inStudy(async (study) => study.bookmarks.move(id, await folderNamed(study, folderName))),
      invalidatesTags: ['Bookmarks'],
    }),
    restoreBookmark: build.mutation<unknown, Bookmark>({
      query: (bookmark) => inStudy(({ bookmarks }) => bookmarks.restore(bookmark)),
      invalidatesTags: ['Bookmarks'],
    }),
    deleteBookmark: build.mutation<unknown, string>({
      query: (id) => inStudy(({ bookmarks }) => bookmarks.remove(id)),
      invalidatesTags: ['Bookmarks'],
    }),

    /** Opens the database for a new note too, so that a refusal comes before anything is typed. */
    noteToEdit: build.query<
      { ayah: Ayah; id?: string; note?: Note },
      AyahRef & { id?: string } & ForScreen
    >({
      query:
        ({ id, surah, ayah }) =>
        async ({ getState }) => {
          const ref = { surah, ayah };
          const note = (await inStudy(({ notes }) => notes.ofAyah(ref))()).find(
            (one) => one.id === id,
          );
          // What was typed outlives its note.
          const draft = selectNoteDraft(getState() as WithNoteDrafts, { ...ref, id });
          if (id && !note && !draft) throw new CodedError('noteGone');
          return { id, note, ayah: await loadAyah(ref) };
        },
    }),
    notesOf: build.query<Note[], AyahRef>({
      query: (ref) => inStudy(({ notes }) => notes.ofAyah(ref)),
      providesTags: ['Notes'],
    }),
    saveNote: build.mutation<
      'saved' | 'beside',
      { ref: AyahRef; body: string; editing?: Pick<Note, 'id' | 'body'> }
    >({
      query: ({ ref, body, editing }) => inStudy(({ notes }) => notes.save(ref, body, editing)),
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
    /** Has no tag: a session keeps the ayahs that it began with. */
    session: build.query<
      { plan: Plan; items: Item[] },
      { planId: string; kind: SessionKind; from: AyahRef } & ForScreen
    >({
      query: ({ planId, kind, from }) =>
        inStudy(async ({ plans, items }) => {
          const plan = await plans.get(planId);
          return { plan, items: await items.forSession(plan, kind, from) };
        }),
    }),
    /** `before` is the ayah before it in its surah. */
    textToRecite: build.query<{ text: string; before?: string }, AyahRef>({
      query:
        ({ surah, ayah }) =>
        async () => ({
          text: (await loadAyah({ surah, ayah })).textArabic,
          before: ayah > 1 ? (await loadAyah({ surah, ayah: ayah - 1 })).textArabic : undefined,
        }),
    }),
    editPlan: build.mutation<unknown, PlanOptions & { id: string }>({
      query: ({ id, ...options }) => inStudy(({ plans }) => plans.edit(id, options)),
      invalidatesTags: ['Plans'],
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
