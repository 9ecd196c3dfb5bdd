import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import GuardedButton from '../../components/common/GuardedButton.js';
import ImportResult from '../../components/contacts/import/ImportResult.js';
import ImportReview from '../../components/contacts/import/ImportReview.js';
import CheckLine from '../../components/reach/CheckLine.js';
import Card from '../../design/Card.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { CONTACT_COLLECTIONS } from '../../hooks/contacts/useContactActions.js';
import { useContactImport } from '../../hooks/contacts/useContactImport.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.importFile;

export default function ContactImportScreen({ route }) {
  const listId = route.params?.listId;
  const contactImport = useContactImport();
  const { upload, result, pickAction } = contactImport;

  if (result) return <ImportResult result={result} isForList={listId !== undefined} />;
  if (upload) {
    return (
      <CollectionBoundary collections={CONTACT_COLLECTIONS} screenTitle={text.title}>
        <ImportReview key={upload.importId} contactImport={contactImport} initialListId={listId} />
      </CollectionBoundary>
    );
  }
  const footer = (
    <GuardedButton
      kind="server"
      icon="folder-open-outline"
      label={pickAction.isRunning ? text.reading : text.chooseFile}
      isLoading={pickAction.isRunning}
      onPress={pickAction.runAction}
    />
  );
  return (
    <Screen title={text.title} footer={footer}>
      {pickAction.errorMessage ? (
        <StatusView
          icon="alert-circle-outline"
          tone="error"
          title={text.failedTitle}
          message={pickAction.errorMessage}
        />
      ) : (
        <StatusView icon="cloud-upload-outline" title={text.introTitle} message={text.introMessage}>
          <Card>
            {text.introPoints.map((point) => (
              <CheckLine key={point} text={point} />
            ))}
          </Card>
        </StatusView>
      )}
    </Screen>
  );
}
