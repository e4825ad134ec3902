import { createContext } from 'react';

/** Provides the result of `createServices`, which the entry point passes to `App`. */
export const ServicesContext = createContext(null);
