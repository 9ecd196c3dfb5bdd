import { AppError } from '../../domain/errors.js';

export function requireNoBlockers([blocker]) {
  if (!blocker) return;
  throw new AppError('campaign_blocked', `Sending is blocked by ${blocker.code}`, { blocker });
}
