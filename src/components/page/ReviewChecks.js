import { useNavigation } from '@react-navigation/native';
import { getFieldGroup } from '../../../functions/domain/page/editor/pageChanges.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { strings } from '../../i18n/strings.js';
import { GROUP_SCREENS, ITEM_ROUTES } from './pageRoutes.js';

const BLOCKER_ROUTES = { name_missing: 'ProfileSettings', page_too_large: 'PageActions' };
const ICONS = { success: 'checkmark-circle', warning: 'alert-circle', error: 'close-circle' };
const texts = strings.page.review;

function CheckRow({ color, text, onFix }) {
  return (
    <Row>
      <Icon name={ICONS[color]} color={color} size={24} />
      <AppText style={{ flex: 1, paddingVertical: SPACING.xs }}>{text}</AppText>
      {onFix && (
        <Button
          isCompact
          variant="text"
          label={texts.fix}
          accessibilityLabel={texts.fixLabel(text)}
          onPress={onFix}
        />
      )}
    </Row>
  );
}

/** `checks` is the result of runReviewChecks. */
export default function ReviewChecks({ checks: { blockers, warnings, passed } }) {
  const navigation = useNavigation();

  function openEditor({ field, itemId }) {
    if (itemId) navigation.navigate(ITEM_ROUTES[field], { itemId });
    else navigation.navigate(GROUP_SCREENS[getFieldGroup(field)].route);
  }

  return (
    <Column gap="xs">
      {blockers.map((code) => (
        <CheckRow
          key={code}
          color="error"
          text={texts.blockers[code]}
          onFix={() => navigation.navigate(BLOCKER_ROUTES[code])}
        />
      ))}
      {warnings.map((warning, index) => (
        <CheckRow
          key={index}
          color="warning"
          text={texts.warnings[warning.code](warning.text)}
          onFix={() => openEditor(warning)}
        />
      ))}
      {passed.map((name) => (
        <CheckRow key={name} color="success" text={texts.passed[name]} />
      ))}
    </Column>
  );
}
