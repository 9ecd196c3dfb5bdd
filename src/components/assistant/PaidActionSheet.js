import BottomSheet from '../../design/BottomSheet.js';
import GuardPromptProvider from '../common/GuardPromptProvider.js';
import GuardedButton from '../common/GuardedButton.js';

/** A sheet that collects the input of a one-credit call, and closes when the call starts. */
export default function PaidActionSheet({ submitLabel, disabledReason, onSubmit, ...sheetProps }) {
  const footer = (
    <GuardPromptProvider onLeave={sheetProps.onClose}>
      <GuardedButton
        kind="ai"
        creditCost={1}
        label={submitLabel}
        disabledReason={disabledReason}
        onPress={() => {
          onSubmit();
          sheetProps.onClose();
        }}
      />
    </GuardPromptProvider>
  );
  return <BottomSheet footer={footer} {...sheetProps} />;
}
