// Everything the reader keeps on this device: bookmarks, notes and memorization.
import { createArchive } from './archive/createArchive';
import { createBookmarks } from './bookmarks';
import { createItems } from './items';
import { createNotes } from './notes';
import { createPlans } from './plans';
import type { StudyDevices } from './StudyDevices';

export const createStudy = (devices: StudyDevices) => ({
  bookmarks: createBookmarks(devices),
  notes: createNotes(devices),
  plans: createPlans(devices),
  items: createItems(devices),
  archive: createArchive(devices),
});

export type Study = ReturnType<typeof createStudy>;
