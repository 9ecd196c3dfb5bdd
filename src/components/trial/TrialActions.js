import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { strings } from '../../i18n/strings.js';

const text = strings.trial;

export default function TrialActions() {
  const navigation = useNavigation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListItem
          icon="person-add-outline"
          title={text.signUp}
          subtitle={text.signUpHint}
          onPress={() => navigation.navigate('SignIn')}
        />
        <ListItem
          icon="log-out-outline"
          title={text.leave}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={text.leave}
        message={text.leaveMessage}
        confirmLabel={text.leave}
        onConfirm={session.signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
