import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet.js';

/** Asks before the screen is left while `isActive`. Other props are ConfirmSheet's texts. */
export default function DiscardGuard({ isActive, ...texts }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeSheet = () => setBlockedAction(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    closeSheet();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      onConfirm={leaveScreen}
      onClose={closeSheet}
      {...texts}
    />
  );
}
