// How a file's records join the device's. Nothing is deleted, and a second time changes nothing.
import dayjs from 'dayjs';
import { formatRef } from '@core/reference';
import type { Queries } from '@/device/database/Database';
import { comparable, insertBookmarks, type Bookmark } from '../bookmarks';
import { writeItems, type Item } from '../items';
import { insertNotes, rewriteNote, type Note } from '../notes';
import { fitRange, insertPlans } from '../plans';
import type { Schedule } from '../schedule';
import type { Contents } from './format';

const countBookmarks = async (queries: Queries) =>
  (await queries.all<{ count: number }>('SELECT count(*) AS count FROM bookmarks'))[0]!.count;

/** One that the device has, in whichever folder, stays where it is. */
export async function mergeBookmarks(queries: Queries, theirs: Bookmark[]) {
  const held = await queries.all<{ folder: string }>('SELECT DISTINCT folder FROM bookmarks');
  const spellings = new Map([...theirs, ...held].map(({ folder }) => [comparable(folder), folder]));
  const before = await countBookmarks(queries);
  await insertBookmarks(
    queries,
    theirs.map((one) => ({ ...one, folder: spellings.get(comparable(one.folder))! })),
  );
  return { bookmarks: (await countBookmarks(queries)) - before };
}

const isUnedited = (note: Note) => note.updatedAt === note.createdAt;
const wordingOf = (note: Note) => `${formatRef(note)} ${note.createdAt} ${note.body}`;

/** An edit replaces the text as first written. Of two edits neither is known to hold the other, so both stay. */
export async function mergeNotes(queries: Queries, theirs: Note[], newId: () => string) {
  const held = await queries.all<Note>('SELECT * FROM notes');
  const byId = new Map(held.map((note) => [note.id, note]));
  const wordings = new Set(held.map(wordingOf));
  const added: Note[] = [];
  let edits = 0;
  for (const note of theirs) {
    const ours = byId.get(note.id);
    if (!ours) added.push(note);
    else if (ours.body === note.body || isUnedited(note) || wordings.has(wordingOf(note))) continue;
    else if (!isUnedited(ours)) added.push({ ...note, id: newId() });
    else edits += await rewriteNote(queries, note.id, note.body, note.updatedAt);
  }
  await insertNotes(queries, added);
  return { notes: added.length, edits };
}

const ratedAt = ({ lastResult, dueAt, intervalDays }: Schedule) =>
  lastResult === 'new' ? -Infinity : dayjs(dueAt).subtract(intervalDays, 'day').valueOf();

/** A plan that the device has keeps its name and options. Each ayah keeps its later rating. */
export async function mergePlans(queries: Queries, theirs: Contents['plans']) {
  const added = { plans: 0, progress: 0 };
  for (const plan of theirs) {
    const held = await queries.all<Item>('SELECT * FROM items WHERE planId = ?', [plan.id]);
    const byAyah = new Map(held.map((item) => [formatRef(item), item]));
    const newer = plan.items.filter((item) => {
      const ours = byAyah.get(formatRef(item));
      return !ours || ratedAt(item) > ratedAt(ours);
    });
    if (held.length === 0) {
      await insertPlans(queries, [plan]);
      added.plans++;
    } else added.progress += newer.length;
    await writeItems(
      queries,
      newer.map((item) => ({ ...item, planId: plan.id })),
    );
    await fitRange(queries, plan.id);
  }
  return added;
}
