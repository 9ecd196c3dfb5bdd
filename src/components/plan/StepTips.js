import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { strings } from '../../i18n/strings.js';

export default function StepTips({ templateId }) {
  const tips = strings.plan.tips[templateId];
  if (!tips) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{strings.plan.tipsHeading}</SectionLabel>
      {tips.map((tip, index) => (
        <Row key={tip} gap="md" align="flex-start">
          <AppText variant="bodyStrong" color="primary">
            {index + 1}
          </AppText>
          <Column flex={1}>
            <AppText>{tip}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
