// Search, bookmarks, notes, memorization and settings.
import { lazyScreens } from './lazyScreens';

export const studyScreen = lazyScreens(() => import('@/screens/studyScreens'));
