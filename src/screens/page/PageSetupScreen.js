import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { SETUP_SECTIONS } from '../../../functions/domain/page/editor/completeness.js';
import AppearanceFields from '../../components/page/AppearanceFields.js';
import BioFields from '../../components/page/BioFields.js';
import DisclaimerField from '../../components/page/DisclaimerField.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import PageItemList from '../../components/page/PageItemList.js';
import PositionSuggestions from '../../components/page/PositionSuggestions.js';
import PrioritiesField from '../../components/page/PrioritiesField.js';
import SignInEmailSuggestion from '../../components/page/SignInEmailSuggestion.js';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import ProgressBar from '../../design/ProgressBar.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { strings } from '../../i18n/strings.js';

const STEPS = [...SETUP_SECTIONS, 'appearance'];
const LIST_STEPS = ['positions', 'contacts'];
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];
const texts = strings.page.setup;

function ListStep({ field, children }) {
  const { openNewItem } = usePageItems(field);
  const listTexts = useListTexts(field);
  const footer = (
    <Column gap="none" style={{ paddingTop: SPACING.md }}>
      <Button variant="secondary" icon="add" label={listTexts.add} onPress={openNewItem} />
      {children}
    </Column>
  );
  return <PageItemList key={field} field={field} footer={footer} />;
}

const STEP_CONTENTS = {
  bio: <BioFields />,
  priorities: <PrioritiesField />,
  positions: (
    <ListStep field="positions">
      <PositionSuggestions />
    </ListStep>
  ),
  contacts: (
    <ListStep field="contacts">
      <SignInEmailSuggestion />
    </ListStep>
  ),
  appearance: (
    <>
      <AppearanceFields />
      <DisclaimerField />
    </>
  ),
};

/** Walks through a first version. Every step saves as it is typed and may be left empty. */
export default function PageSetupScreen({ navigation, route }) {
  const [stepIndex, setStepIndex] = useState(Math.max(0, STEPS.indexOf(route.params?.step)));
  const step = STEPS[stepIndex];

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setStepIndex(stepIndex - 1);
    else navigation.dispatch(action);
  });

  const nextButton = (
    <Button label={strings.common.continue} onPress={() => setStepIndex(stepIndex + 1)} />
  );
  const finishButtons = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        label={strings.page.preview.title}
        onPress={() => navigation.navigate('PagePreview')}
      />
      <Button grow label={texts.finish} onPress={() => navigation.navigate('PageReview')} />
    </Row>
  );

  return (
    <PageEditorFrame
      title={texts.titles[step]}
      overline={texts.step(stepIndex + 1, STEPS.length)}
      toolbar={<ProgressBar label={texts.progressLabel} value={stepIndex + 1} max={STEPS.length} />}
      scrollKey={step}
      isScrollable={!LIST_STEPS.includes(step)}
      footer={step === STEPS.at(-1) ? finishButtons : nextButton}
    >
      {STEP_CONTENTS[step]}
    </PageEditorFrame>
  );
}
