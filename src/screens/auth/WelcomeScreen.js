import AppLogo from '../../components/common/AppLogo.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import { strings } from '../../i18n/strings.js';

const text = strings.auth.welcome;

export default function WelcomeScreen({ navigation }) {
  return (
    <Screen
      onBack={null}
      footer={
        <>
          <Button label={text.signIn} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="secondary"
            label={text.tryApp}
            onPress={() => navigation.navigate('TrialRole')}
          />
        </>
      }
    >
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <Row gap="md">
          <AppLogo size={56} />
          <AppText variant="title" color="primary">
            {strings.common.appName}
          </AppText>
        </Row>
        <Column>
          <AppText variant="display">{text.title}</AppText>
          <AppText variant="editor" color="textSecondary">
            {text.subtitle}
          </AppText>
        </Column>
        <ListGroup>
          {text.features.map((feature) => (
            <ListItem key={feature.title} {...feature} />
          ))}
        </ListGroup>
      </Column>
    </Screen>
  );
}
