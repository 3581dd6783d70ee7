// These load as one piece, so that the web build keeps what they share out of the start-up bundle.
export { findPlaces } from '@core/places';
export { FoldersScreen } from './Bookmarks/FoldersScreen';
export { SavedLists } from './Bookmarks/SavedLists';
export { CreditsScreen } from './Credits/CreditsScreen';
export { AddToPlanScreen } from './Memorize/AddToPlanScreen';
export { MemorizeScreen } from './Memorize/MemorizeScreen';
export { EditPlanScreen } from './MemorizeForm/EditPlanScreen';
export { NewPlanScreen } from './MemorizeForm/NewPlanScreen';
export { PlanScreen } from './MemorizePlan/PlanScreen';
export { ReviewScreen } from './MemorizeSession/ReviewScreen';
export { NoteScreen } from './Note/NoteScreen';
export { PlaceSuggestions } from './Search/PlaceSuggestions';
export { SearchScreen } from './Search/SearchScreen';
export { SettingsScreen } from './Settings/SettingsScreen';
