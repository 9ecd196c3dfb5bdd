import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import TextField from '../../design/TextField.js';
import { useImagePicker } from '../../hooks/assets/useImagePicker.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';
import ProfileAvatar from '../assets/ProfileAvatar.js';
import PageAssistedField from './PageAssistedField.js';

const { bio, fields } = strings.page;

export default function BioFields() {
  const { page, savePage, savePageWithUndo, getTextProps } = usePageEditor();
  const { pickImage, isPicking } = useImagePicker();

  async function choosePhoto() {
    const assetId = await pickImage({ shape: 'square' });
    if (assetId) savePage({ photo_path: assetId });
  }

  return (
    <>
      <Row gap="lg">
        <ProfileAvatar size={100} />
        <Column gap="xs" flex={1}>
          <Button
            isCompact
            variant="secondary"
            icon="image-outline"
            label={page.photo_path ? bio.changePhoto : bio.addPhoto}
            isLoading={isPicking}
            onPress={choosePhoto}
          />
          {page.photo_path && (
            <Button
              isCompact
              variant="text"
              label={bio.removePhoto}
              onPress={() => savePageWithUndo({ photo_path: null }, bio.photoRemoved)}
            />
          )}
        </Column>
      </Row>
      <TextField
        label={fields.headline}
        placeholder={bio.headlinePlaceholder}
        hint={bio.headlineHint}
        {...getTextProps('headline')}
      />
      <PageAssistedField
        targetKey="page/bio"
        kind="bio"
        label={fields.bio}
        placeholder={bio.placeholder}
        {...getTextProps('bio')}
      />
    </>
  );
}
