// Search, bookmarks, notes, memorization and settings, which load when the first of them is opened.
import type { ComponentProps, ComponentType } from 'react';
import { lazyComponent } from '@/components/lazyComponent';

const load = () => import('@/screens/studyScreens');

type Screens = Awaited<ReturnType<typeof load>>;

export const studyScreen = <Name extends keyof Screens>(name: Name) =>
  lazyComponent(
    async () => (await load())[name] as ComponentType<ComponentProps<Screens[Name]> & object>,
  );
