import { createContext } from 'react';

/** `showPrompt({ type: 'consent', action })` or `showPrompt({ type: 'sign_up' })`. */
export const GuardPromptContext = createContext(null);
