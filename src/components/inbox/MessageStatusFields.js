import { MESSAGE_STATUSES } from '../../../functions/domain/inbox/collections.js';
import { buildStatusChanges } from '../../../functions/domain/inbox/statusChanges.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import DateField from '../../design/DateField.js';
import FieldFrame from '../../design/FieldFrame.js';
import { useToday } from '../../hooks/home/useToday.js';
import { strings } from '../../i18n/strings.js';

export default function MessageStatusFields({ message, onChange }) {
  const { today } = useToday();

  function selectStatus(status) {
    if (status !== message.status) onChange(buildStatusChanges(status, today));
  }

  return (
    <>
      <FieldFrame label={strings.inbox.message.status}>
        <ChipGroup>
          {MESSAGE_STATUSES.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={strings.inbox.statuses[status]}
              isSelected={status === message.status}
              onPress={() => selectStatus(status)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {message.status === 'waiting' && (
        <DateField
          label={strings.inbox.message.followUpDate}
          hint={strings.inbox.message.followUpHint}
          value={message.follow_up_date}
          onChange={(date) => onChange({ follow_up_date: date })}
        />
      )}
    </>
  );
}
