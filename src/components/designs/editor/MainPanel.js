import { useNavigation } from '@react-navigation/native';
import Button from '../../../design/Button.js';
import { strings } from '../../../i18n/strings.js';
import ToolButton from './ToolButton.js';
import ToolRow from './ToolRow.js';

const { tools } = strings.designs.editor;

export default function MainPanel({ onSelect }) {
  const navigation = useNavigation();
  return (
    <>
      <ToolRow>
        <ToolButton
          icon="text-outline"
          label={tools.text}
          onPress={() => onSelect({ sheet: 'textLayers' })}
        />
        <ToolButton
          icon="image-outline"
          label={tools.photo}
          onPress={() => onSelect({ panel: 'photo' })}
        />
        <ToolButton
          icon="crop-outline"
          label={tools.format}
          onPress={() => onSelect({ sheet: 'format' })}
        />
        <ToolButton
          icon="qr-code-outline"
          label={tools.extras}
          onPress={() => onSelect({ sheet: 'extras' })}
        />
        <ToolButton
          icon="color-palette-outline"
          label={tools.brand}
          onPress={() => navigation.navigate('BrandKit')}
        />
      </ToolRow>
      <Button
        icon="share-outline"
        label={strings.designs.export.open}
        onPress={() => onSelect({ sheet: 'export' })}
      />
    </>
  );
}
