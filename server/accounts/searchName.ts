import { foldText } from '@core/foldText';
import { visiblePart } from '@core/typedText';

/** The form in which names are stored for search. To change it takes a migration. */
export const toSearchName = (name: string) => visiblePart(foldText(name));
