import { createContext } from 'react';

/** The message on show, `{ message, actionLabel?, onAction? }`, or null. */
export const SnackbarMessageContext = createContext(null);
export const ShowSnackbarContext = createContext(null);
