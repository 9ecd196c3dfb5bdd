import { useNavigation } from '@react-navigation/native';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { strings } from '../../i18n/strings.js';
import CollectionBoundary from '../common/CollectionBoundary.js';
import SyncIndicator from '../common/SyncIndicator.js';
import HiddenSectionBanner from './HiddenSectionBanner.js';

/** The Screen of every page editor. `section` names the page section that it edits, if any. */
export default function PageEditorFrame({ title, section, ...screenProps }) {
  const navigation = useNavigation();
  return (
    <CollectionBoundary collections={[PUBLIC_PAGE]} screenTitle={title}>
      <Screen
        title={title}
        trailing={<SyncIndicator />}
        toolbar={section && <HiddenSectionBanner section={section} />}
        footer={<Button label={strings.common.done} onPress={navigation.goBack} />}
        {...screenProps}
      />
    </CollectionBoundary>
  );
}
