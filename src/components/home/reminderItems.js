// The rows of Home's Today list that SCOPE_TABLE[scope].home.reminders names.

import { findActionOffer } from '../../../functions/domain/commitments/findActionOffer.js';
import {
  findDueUpdateMonth,
  listActionsInMonth,
} from '../../../functions/domain/commitments/monthlyUpdate.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

function buildRecordActionItem(context) {
  const offer = findActionOffer(context);
  if (!offer) return null;
  return {
    id: 'record_action',
    icon: 'checkmark-done-outline',
    title: strings.home.today.recordAction,
    subtitle: `${offer.values.title} · ${formatElapsedTime(offer.occurredAt, context.now)}`,
    onPress: () => context.openActionOffer(offer),
  };
}

function buildMonthlyUpdateItem(context) {
  const month = findDueUpdateMonth(context);
  if (!month) return null;
  const { action, source } = strings.home.commitments.monthly;
  return {
    id: 'monthly_update',
    icon: 'newspaper-outline',
    title: action(month),
    subtitle: source(listActionsInMonth(context.page, month).length),
    onPress: () => context.startMonthlyUpdate(month),
  };
}

const ITEM_BUILDERS = {
  record_action: buildRecordActionItem,
  monthly_update: buildMonthlyUpdateItem,
};

export function listReminderItems(context) {
  const { reminders } = SCOPE_TABLE[context.scope].home;
  return reminders.map((name) => ITEM_BUILDERS[name](context)).filter(Boolean);
}
