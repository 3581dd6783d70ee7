// What an entry shares with the one of the same id that is held or listed already.
import { OperatorError } from '../../OperatorError';
import type { Credits } from '../MediaStore';
import type { Reporter } from './ImportContext';

/** Ids name files, and many disks do not tell upper case from lower. */
export function findSameId<T extends { id: string }>(held: T[], id: string): T | undefined {
  const found = held.find((other) => other.id.toLowerCase() === id.toLowerCase());
  if (found && found.id !== id)
    throw new OperatorError(`its id differs from ${found.id} only in case`);
  return found;
}

/** The entry's own credit and terms, or else the known ones. The operator is shown them. */
export function creditsFor(report: Reporter, own: Credits, known: Credits = {}): Credits {
  const { credit = known.credit, terms = known.terms } = own;
  if (credit) report.say(`Credit: ${credit}`);
  if (terms) report.say(`Terms: ${terms}`);
  return { credit, terms };
}
