import type { WordTimings } from '../formats/wordTimings';
import type { FileSet } from '../sources/FileSet';
import type { ImportContext } from './ImportContext';
import type { SetDraft } from './SetDraft';
import type { Tally } from './Tally';

/** One set's import, as each of its files needs to know it. */
export interface SetImport extends ImportContext {
  draft: SetDraft;
  tally: Tally;
  /** What is checked: that a file is the right recitation, only that it sounds, or nothing. */
  check: 'recitation' | 'sound' | 'nothing';
  /** Whether a file may give other surahs than the one that it is named for. */
  loose: boolean;
  timings?: FileSet;
  words?: Map<number, WordTimings>;
  /** The hashes of the audio that has been tried. */
  tried: Set<string>;
}
