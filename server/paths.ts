// This file and the built dist/main.js both lie one folder below the package's root.
import { fileURLToPath } from 'node:url';

export const packagePath = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
