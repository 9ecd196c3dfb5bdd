import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../design/ConfirmSheet.js';

/** Asks before the screen closes while `hasChanges`. Other props go to ConfirmSheet. */
export default function DiscardPrompt({ hasChanges, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
      {...sheetProps}
    />
  );
}
