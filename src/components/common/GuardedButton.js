import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from './DisabledReason.js';

/**
 * A button for an action that needs the server (see useActionGuard). It names its cost in credits
 * and shows why it is disabled.
 *
 * @param disabledReason The caller's own reason to disable the button.
 * @param validate Runs first on a press; false stops it before any prompt appears.
 * @param sibling A button to show before this one, in the same row.
 */
export default function GuardedButton({
  kind,
  creditCost = 0,
  label,
  disabledReason,
  sibling,
  validate = () => true,
  onPress,
  ...buttonProps
}) {
  const { blockReason, guardAction } = useActionGuard({ kind, creditCost });
  const reason = blockReason ?? disabledReason;
  return (
    <Column gap="sm" style={{ maxWidth: '100%' }}>
      <DisabledReason reason={reason} />
      <Row wrap>
        {sibling}
        <Button
          grow
          label={creditCost > 0 ? strings.common.withCredits(label, creditCost) : label}
          icon={kind === 'ai' ? 'sparkles' : undefined}
          isDisabled={Boolean(reason)}
          onPress={() => validate() && guardAction(onPress)}
          {...buttonProps}
        />
      </Row>
    </Column>
  );
}
