import { checkStudyText, type StudyText } from '@core/studyRules';
import { CodedError } from '@/failures/Failure';

/** Answers the tidied text if it can be saved. `field` is the form field that it was typed in. */
export function requireText(kind: StudyText, typed: string, field: string): string {
  const { text, problem, max } = checkStudyText(kind, typed);
  if (problem) throw new CodedError(`${kind}.${problem}`, { field, facts: { max } });
  return text;
}
