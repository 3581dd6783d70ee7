// Searches the listener's own notes, by the rules of a translation.
import { Column } from './Column';
import { findAll } from './Finder';
import { addText, textQuery } from './plainText';
import type { Match } from './Searcher';

/** Folds `notes` once. The search gives those with the phrase, then those with all its words. */
export function noteSearch<Note extends { body: string }>(notes: Note[]) {
  const column = new Column(notes.length);
  for (const { body } of notes) addText(column, body);
  return (typed: string): { note: Note; match: Match }[] => {
    const { phrase, words } = textQuery(typed);
    const seen = new Set<number>();
    return [[phrase], words].flatMap((finders) =>
      findAll(finders, column, (index) => seen.has(index)).map(({ index, ...where }) => {
        const note = notes[index]!;
        seen.add(index);
        return { note, match: { text: note.body, ...where } };
      }),
    );
  };
}
