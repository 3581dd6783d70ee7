import type { Database } from '@/device/database/Database';

export interface StudyDevices {
  database: Database;
  newId(): string;
  now(): number;
}
