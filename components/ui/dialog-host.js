import { createContext } from 'react';

/** The name of the portal host in which dialogs open. Undefined is the app's own. */
export const DialogHost = createContext(undefined);
