import { createDatabase } from './connection';

/** The app's one database. */
export const database = createDatabase();
