// What start-up hands to the screens, beside the store.
import { createContext } from 'react';
import type { DownloadManager } from '@/downloads/manager';
import type { Community } from './community/startCommunity';
import type { PlaybackCommands } from './playback/createPlayback';

export interface Services {
  playback: PlaybackCommands;
  /** These two load and start on first use. They reject while their code is out of reach. */
  downloads(): Promise<DownloadManager>;
  community(): Promise<Community>;
}

export const ServicesContext = createContext<Services | null>(null);
