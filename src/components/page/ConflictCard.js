import { StyleSheet } from 'react-native';
import {
  dismissConflict,
  findConflictItem,
  getCurrentText,
  restoreConflictText,
} from '../../../functions/domain/page/editor/conflicts.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { RADII } from '../../design/tokens.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';
import AssetImage from '../assets/AssetImage.js';
import { describeValue } from './describeChange.js';

const texts = strings.page.conflicts;

function ConflictValue({ conflict: { field, item_field }, value }) {
  if (value === '') return <AppText color="textSecondary">{texts.blank}</AppText>;
  if (field === 'photo_path') {
    return <AssetImage assetId={value} label={strings.page.fields[field]} style={styles.photo} />;
  }
  return <AppText selectable>{describeValue(item_field ?? field, value)}</AppText>;
}

export default function ConflictCard({ conflict }) {
  const { page, savePageWithUndo } = usePageEditor();
  const { copyText } = useTextActions();
  const titleParts = [strings.page.fields[conflict.field], findConflictItem(page, conflict)?.title];
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {titleParts.filter(Boolean).join(' · ')}
      </AppText>
      <SectionLabel>{texts.current}</SectionLabel>
      <ConflictValue conflict={conflict} value={getCurrentText(page, conflict)} />
      <Card variant="suggestion" style={styles.otherEdit}>
        <Row justify="space-between">
          <SectionLabel>{texts.other}</SectionLabel>
          <IconButton
            icon="copy-outline"
            color="textSecondary"
            label={texts.copyOther}
            onPress={() => copyText(conflict.text)}
          />
        </Row>
        <ConflictValue conflict={conflict} value={conflict.text} />
      </Card>
      <Row wrap>
        <Button
          grow
          isCompact
          variant="secondary"
          label={texts.keepCurrent}
          onPress={() => savePageWithUndo(dismissConflict(page, conflict), texts.kept)}
        />
        <Button
          grow
          isCompact
          variant="secondary"
          label={texts.useOther}
          onPress={() => savePageWithUndo(restoreConflictText(page, conflict), texts.replaced)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 96, borderRadius: RADII.card },
  otherEdit: { paddingTop: 0, gap: 0 },
});
