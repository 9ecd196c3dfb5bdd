import { StyleSheet } from 'react-native';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';

const ICONS_BY_LINK_NAME = {
  new_post: 'create-outline',
  new_design: 'color-palette-outline',
  new_campaign: 'paper-plane-outline',
};

export default function QuickActions() {
  const openLink = useOpenLink();
  return (
    <Row wrap align="stretch">
      {Object.entries(ICONS_BY_LINK_NAME).map(([name, icon]) => (
        <Card
          key={name}
          label={strings.home.quickActions[name]}
          onPress={() => openLink({ name })}
          style={styles.action}
        >
          <Icon name={icon} color="primary" />
          <AppText variant="captionStrong" align="center">
            {strings.home.quickActions[name]}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The cards wrap once large text makes a label wider than a third of the row.
  action: {
    flexGrow: 1,
    minWidth: '29%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
});
