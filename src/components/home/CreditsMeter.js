import { StyleSheet } from 'react-native';
import AppText from '../../design/AppText.js';
import ProgressBar from '../../design/ProgressBar.js';
import Row from '../../design/Row.js';
import { useCreditBalance } from '../../hooks/useProfile.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';

export default function CreditsMeter() {
  const { used, limit, remaining, resetDate } = useCreditBalance();
  const exhaustedError = { code: 'credits_exhausted', details: { reset_date: resetDate } };
  return (
    <>
      <Row wrap>
        <AppText variant="caption" color="textSecondary">
          {strings.home.credits}
        </AppText>
        <ProgressBar
          label={strings.home.credits}
          value={used}
          max={limit}
          color={remaining === 0 ? 'accent' : 'primary'}
          style={styles.bar}
        />
        <AppText variant="caption" color="textSecondary">
          {strings.home.creditsUsed(used, limit)}
        </AppText>
      </Row>
      <DisabledReason reason={remaining === 0 && describeError(exhaustedError)} />
    </>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, minWidth: 60 } });
