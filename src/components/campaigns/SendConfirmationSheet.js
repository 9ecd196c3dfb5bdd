import { useState } from 'react';
import { convertToInstant } from '../../../functions/domain/calendar/eventTimes.js';
import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import {
  findScheduleProblem,
  getEarliestSendTime,
} from '../../../functions/domain/campaigns/schedule.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import DateField from '../../design/DateField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { describeError } from '../../i18n/describeError.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import ReviewSummary from './ReviewSummary.js';

const text = strings.campaigns.confirmation;
const DEFAULT_SCHEDULE_TIME = '10:00';

function findDisabledReason({ review, scheduledAt, startsToday, now }) {
  if (review.blockers.length > 0) return strings.campaigns.describeBlocker(review.blockers[0]);
  const code = scheduledAt && findScheduleProblem(scheduledAt, now);
  if (code) return describeError({ code });
  return startsToday && review.recipient_count > review.remaining_count ? text.overRemaining : null;
}

/** `onStale` asks for a new review, after the server found that this one no longer holds. */
export default function SendConfirmationSheet({ campaign, listName, review, onStale, onClose }) {
  const workspace = useWorkspace();
  const timeZone = useProfile().time_zone;
  const now = useNow();
  // `{ date, time }` in the profile's time zone, or null to send now.
  const [schedule, setSchedule] = useState(null);
  const today = getCalendarDate(now, timeZone);
  const scheduledAt =
    schedule && new Date(convertToInstant(schedule.date, schedule.time, timeZone));
  const startTime = getEarliestSendTime(scheduledAt ?? now, {
    channel: campaign.channel,
    timeZone,
    smsHours: review.sms_hours,
  });
  const isDelayed = startTime > (scheduledAt ?? now);
  const startsToday = getCalendarDate(startTime, timeZone) === today;

  async function sendCampaign() {
    try {
      await workspace.callFunction('sendCampaign', {
        campaign_id: campaign.id,
        run_number: review.run_number,
        review_hash: review.review_hash,
        scheduled_at: scheduledAt?.toISOString() ?? null,
      });
    } catch (error) {
      if (error.code === 'campaign_changed') await onStale();
      throw error;
    }
    onClose();
  }

  const sendAction = useAsyncAction(sendCampaign, { isErrorInline: true });
  const toggleSchedule = () =>
    setSchedule(schedule ? null : { date: addCalendarDays(today, 1), time: DEFAULT_SCHEDULE_TIME });
  const sendLabel = isDelayed
    ? text.sendAt(formatInstant(startTime, 'time', timeZone))
    : text.sendNow;
  const hoursText = text.smsHours(review.sms_hours);
  const footer = (
    <>
      {sendAction.errorMessage && <Banner tone="error" message={sendAction.errorMessage} />}
      <GuardedButton
        kind="send"
        icon={schedule ? 'time-outline' : 'paper-plane'}
        label={schedule ? text.confirmSchedule : sendLabel}
        isLoading={sendAction.isRunning}
        disabledReason={findDisabledReason({ review, scheduledAt, startsToday, now })}
        sibling={
          <Button
            grow
            variant="secondary"
            label={schedule ? strings.common.back : text.schedule}
            onPress={toggleSchedule}
          />
        }
        onPress={sendAction.runAction}
      />
    </>
  );

  return (
    <BottomSheet title={text.title(review.recipient_count)} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{`“${getCampaignTitle(campaign)}” · ${listName}`}</AppText>
      {schedule ? (
        <>
          <DateField
            label={text.date}
            value={schedule.date}
            onChange={(date) => setSchedule({ ...schedule, date })}
          />
          <DateField
            mode="time"
            label={text.time}
            hint={text.timeZoneHint(timeZone)}
            value={schedule.time}
            onChange={(time) => setSchedule({ ...schedule, time })}
          />
        </>
      ) : (
        <ReviewSummary campaign={campaign} review={review} now={now} />
      )}
      {campaign.channel === 'sms' && (
        <Banner
          icon="time-outline"
          tone={isDelayed ? 'warning' : 'neutral'}
          message={
            isDelayed
              ? text.smsDelay(hoursText, formatInstant(startTime, 'dateTime', timeZone))
              : hoursText
          }
        />
      )}
    </BottomSheet>
  );
}
