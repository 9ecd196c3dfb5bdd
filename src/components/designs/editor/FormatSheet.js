import { getFormatSize } from '../../../../functions/domain/designs/formats.js';
import { getTemplate } from '../../../../functions/domain/designs/templates/index.js';
import AppText from '../../../design/AppText.js';
import BottomSheet from '../../../design/BottomSheet.js';
import ChoiceCard from '../../../design/ChoiceCard.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { describeFormat } from '../../../i18n/describeFormat.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.designs;
const FORMAT_ICONS = {
  social_square: 'square-outline',
  story: 'phone-portrait-outline',
  landscape: 'tablet-landscape-outline',
  card: 'card-outline',
  poster: 'document-outline',
};

export default function FormatSheet({ editor, onClose }) {
  const { country } = useProfile();

  function selectFormat(format) {
    editor.editDesign({ format, ...getFormatSize(format, country) });
    onClose();
  }

  return (
    <BottomSheet title={text.format.title} onClose={onClose}>
      <AppText color="textSecondary">{text.format.hint}</AppText>
      {getTemplate(editor.design.template_id).formats.map((format) => (
        <ChoiceCard
          key={format}
          icon={FORMAT_ICONS[format]}
          title={text.formats[format].name}
          subtitle={describeFormat(format, country).join('\n')}
          isSelected={format === editor.design.format}
          onPress={() => selectFormat(format)}
        />
      ))}
    </BottomSheet>
  );
}
