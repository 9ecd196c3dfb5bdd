import { useNavigation } from '@react-navigation/native';
import Banner from '../../../design/Banner.js';
import Button from '../../../design/Button.js';
import Screen from '../../../design/Screen.js';
import StatusView from '../../../design/StatusView.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.contacts.importFile;

/** `isForList` means that the import began at a list, to which Done returns. */
export default function ImportResult({ result, isForList }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const canWrite = result.consented_count > 0 && result.list !== null;
  const writeToList = () =>
    navigation.replace('CampaignComposer', {
      values: { list_id: result.list.id, scope: result.scope },
    });

  const footer = isForList ? (
    <Button label={strings.common.done} onPress={navigation.goBack} />
  ) : (
    <>
      {canWrite && (
        <Button icon="mail-outline" label={strings.contacts.lists.write} onPress={writeToList} />
      )}
      <Button
        variant={canWrite ? 'secondary' : 'primary'}
        label={text.seeContacts}
        onPress={() => openLink({ name: 'contacts' })}
      />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <StatusView
        icon="checkmark-circle-outline"
        title={text.doneTitle(result.new_count)}
        message={text.doneMessage(result)}
      />
      {result.no_consent_count > 0 && <Banner message={text.noConsent(result.no_consent_count)} />}
    </Screen>
  );
}
