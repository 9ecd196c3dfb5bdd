import { useNavigation } from '@react-navigation/native';
import {
  listMissingSections,
  SETUP_SECTIONS,
} from '../../../functions/domain/page/editor/completeness.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import ProgressBar from '../../design/ProgressBar.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.setup;

export default function PageSetupCard({ page }) {
  const navigation = useNavigation();
  const missingSections = listMissingSections(page);
  const filledCount = SETUP_SECTIONS.length - missingSections.length;
  return (
    <Card variant="selected">
      <AppText role="heading" variant="heading">
        {texts.cardTitle}
      </AppText>
      <AppText>{texts.cardMessage}</AppText>
      {filledCount > 0 && (
        <ProgressBar label={texts.progressLabel} value={filledCount} max={SETUP_SECTIONS.length} />
      )}
      <Button
        label={filledCount > 0 ? texts.resume : texts.start}
        onPress={() => navigation.navigate('PageSetup', { step: missingSections[0] })}
      />
    </Card>
  );
}
