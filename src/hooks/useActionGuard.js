// The one guard for every action that needs the server: AI, send and publish.

import { useContext } from 'react';
import { GuardPromptContext } from '../contexts/GuardPromptContext.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { describeError } from '../i18n/describeError.js';
import { strings } from '../i18n/strings.js';
import { useOnlineStatus } from './useOnlineStatus.js';
import { useCreditBalance } from './useProfile.js';

function findBlockReason({ kind, creditCost, isOnline, balance }) {
  if (creditCost > balance.remaining) {
    return describeError({
      code: balance.remaining === 0 ? 'credits_exhausted' : 'credits_insufficient',
      details: { reset_date: balance.resetDate, remaining: balance.remaining },
    });
  }
  return isOnline ? null : strings.common.offlineReasons[kind];
}

/**
 * Returns `blockReason`, the text to show beside a disabled control or null, and
 * `guardAction(action)`. That runs `action`, after asking for consent when the model is involved;
 * in the trial it shows "Sign up to do this" instead.
 *
 * @param kind 'ai', 'send', 'publish' or 'server'.
 */
export function useActionGuard({ kind, creditCost = 0 }) {
  const workspace = useWorkspace();
  const showPrompt = useContext(GuardPromptContext);
  const isOnline = useOnlineStatus();
  const balance = useCreditBalance();

  function guardAction(action) {
    if (workspace.isSandbox) return showPrompt({ type: 'sign_up' });
    if (kind === 'ai' && workspace.getProfile().assistant_consent_at === null) {
      return showPrompt({ type: 'consent', action });
    }
    return action();
  }

  const blockReason = workspace.isSandbox
    ? null
    : findBlockReason({ kind, creditCost, isOnline, balance });
  return { blockReason, guardAction };
}
