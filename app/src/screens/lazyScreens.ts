import type { ComponentType } from 'react';
import { lazyComponent } from '@/components/lazyComponent';

type PropsOf<Screen> = Screen extends (props: infer Props) => unknown ? Props & object : never;

/** Names the screens of a module that loads as one piece, when the first of them is shown. */
const lazyScreens =
  <Screens>(load: () => Promise<Screens>) =>
  <Name extends keyof Screens>(name: Name) =>
    lazyComponent(async () => (await load())[name] as ComponentType<PropsOf<Screens[Name]>>);

/** Search, bookmarks, notes, memorization and settings. */
export const studyScreen = lazyScreens(() => import('./studyScreens'));

export const communityScreen = lazyScreens(() => import('./communityScreens'));
