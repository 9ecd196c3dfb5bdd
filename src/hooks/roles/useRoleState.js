import { useMemo } from 'react';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { getCurrentPlan } from '../../../functions/domain/plan/currentPlan.js';
import { usePageContent } from '../home/usePageContent.js';
import { useToday } from '../home/useToday.js';
import { useProfile } from '../useProfile.js';
import { useRecords } from '../useRecords.js';

/** Returns `{ profile, page, plan, now, today }`, the state that plans and life events read. */
export function useRoleState() {
  const profile = useProfile();
  const plans = useRecords(PLANS);
  const plan = useMemo(() => getCurrentPlan(plans, profile), [plans, profile]);
  return { profile, plan, page: usePageContent(), ...useToday() };
}
