// What a note, a plan's name and a folder's name may hold.
import { NOT_TEXT, tidyLine, tidyLines } from './typedText';

export const STUDY_TEXTS = {
  note: { max: 5000, tidy: tidyLines },
  planName: { max: 60, tidy: tidyLine },
  folderName: { max: 60, tidy: tidyLine },
};

export type StudyText = keyof typeof STUDY_TEXTS;

/** The text as it would be saved, and why it cannot be, if so. */
export function checkStudyText(kind: StudyText, typed: string) {
  const { max, tidy } = STUDY_TEXTS[kind];
  const text = tidy(typed);
  let problem: 'empty' | 'tooLong' | 'notText' | undefined;
  if (!text) problem = 'empty';
  else if ([...text].length > max) problem = 'tooLong';
  else if (NOT_TEXT.test(text)) problem = 'notText';
  return { text, problem, max };
}
