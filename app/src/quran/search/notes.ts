// Searches the listener's own notes, by the rules of a translation.
import { findAll, type Column } from './Finder';
import { addText, textQuery } from './plainText';
import type { Match } from './Searcher';

/** Folds `notes` once. The search gives those with the phrase, then those with all its words. */
export function noteSearch<Note extends { body: string }>(notes: Note[]) {
  const column: Column = { texts: [], keys: [] };
  for (const { body } of notes) addText(column, body);
  return (typed: string): { note: Note; match: Match }[] => {
    const { phrase, words } = textQuery(typed);
    const seen = new Set<Note>();
    return [[phrase], ...(words.length > 0 ? [words] : [])].flatMap((finders) =>
      notes.flatMap((note, index) => {
        const spans = !seen.has(note) && findAll(finders, column, index);
        if (!spans) return [];
        seen.add(note);
        return [{ note, match: { text: note.body, folded: column.texts[index]!, spans } }];
      }),
    );
  };
}
