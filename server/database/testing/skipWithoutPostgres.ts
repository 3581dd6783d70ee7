import { beforeEach } from 'vitest';
import { hasPostgres } from './postgres';

beforeEach(({ skip }) => skip(!hasPostgres, 'PostgreSQL is not installed'));
