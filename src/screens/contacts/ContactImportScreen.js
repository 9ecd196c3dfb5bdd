import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import GuardedButton from '../../components/common/GuardedButton.js';
import ImportReview from '../../components/contacts/import/ImportReview.js';
import CheckLine from '../../components/reach/CheckLine.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { CONTACT_COLLECTIONS } from '../../hooks/contacts/useContactActions.js';
import { useContactImport } from '../../hooks/contacts/useContactImport.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.importFile;

export default function ContactImportScreen({ route }) {
  const openLink = useOpenLink();
  const contactImport = useContactImport();
  const { upload, result, pickAction } = contactImport;

  if (result) {
    return (
      <Screen
        title={text.title}
        footer={<Button label={text.seeContacts} onPress={() => openLink({ name: 'contacts' })} />}
      >
        <StatusView
          icon="checkmark-circle-outline"
          title={text.doneTitle(result.new_count)}
          message={text.doneMessage(result)}
        />
      </Screen>
    );
  }
  if (upload) {
    return (
      <CollectionBoundary collections={CONTACT_COLLECTIONS} screenTitle={text.title}>
        <ImportReview
          key={upload.importId}
          contactImport={contactImport}
          initialListId={route.params?.listId}
        />
      </CollectionBoundary>
    );
  }
  const footer = (
    <>
      {pickAction.errorMessage && <Banner tone="error" message={pickAction.errorMessage} />}
      <GuardedButton
        kind="server"
        icon="folder-open-outline"
        label={pickAction.isRunning ? text.reading : text.chooseFile}
        isLoading={pickAction.isRunning}
        onPress={pickAction.runAction}
      />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <StatusView icon="cloud-upload-outline" title={text.introTitle} message={text.introMessage} />
      <Card>
        {text.introPoints.map((point) => (
          <CheckLine key={point} text={point} />
        ))}
      </Card>
    </Screen>
  );
}
