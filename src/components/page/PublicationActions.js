import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { strings } from '../../i18n/strings.js';
import UnpublishSheet from './UnpublishSheet.js';

export default function PublicationActions({ isPublished, blockReason }) {
  const navigation = useNavigation();
  const [isUnpublishing, setIsUnpublishing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListItem
          icon="time-outline"
          title={strings.page.versions.title}
          onPress={() => navigation.navigate('PageVersions')}
        />
        {isPublished && (
          <ListItem
            icon="eye-off-outline"
            tone="error"
            title={strings.page.unpublish.label}
            subtitle={blockReason && strings.page.unpublish.offline}
            isDisabled={blockReason !== null}
            trailing={null}
            onPress={() => setIsUnpublishing(true)}
          />
        )}
      </ListGroup>
      {isUnpublishing && <UnpublishSheet onClose={() => setIsUnpublishing(false)} />}
    </>
  );
}
