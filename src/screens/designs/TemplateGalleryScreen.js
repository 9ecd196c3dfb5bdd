import { useState } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { FORMAT_IDS, FORMATS } from '../../../functions/domain/designs/formats.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import DesignGrid from '../../components/designs/DesignGrid.js';
import DesignThumbnail from '../../components/designs/DesignThumbnail.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import Screen from '../../design/Screen.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import Touchable from '../../design/Touchable.js';
import { useTemplateDesigns } from '../../hooks/designs/useTemplateDesigns.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useScope } from '../../hooks/useScope.js';
import { describeFormat } from '../../i18n/describeFormat.js';
import { strings } from '../../i18n/strings.js';

const text = strings.designs;

/** `route.params` is `{ format?, subject? }`; useDesignNavigation describes `subject`. */
export default function TemplateGalleryScreen({ navigation, route }) {
  const subject = route.params?.subject;
  const { createId } = useServices();
  const { country } = useProfile();
  const { scope: currentScope, scopes } = useScope();
  const [scope, setScope] = useState(subject?.scope ?? subject?.event?.scope ?? currentScope);
  const [format, setFormat] = useState(route.params?.format ?? FORMAT_IDS[0]);
  const designs = useTemplateDesigns({ format, scope, subject });

  const renderCell = (design, width) => (
    <Touchable
      label={text.templateLabel(text.templateNames[design.template_id])}
      onPress={() =>
        navigation.navigate('DesignEditor', { designId: createId(), initialValues: design })
      }
    >
      <Column gap="xs">
        <DesignThumbnail design={design} width={width} />
        <AppText variant="label" numberOfLines={1}>
          {text.templateNames[design.template_id]}
        </AppText>
      </Column>
    </Touchable>
  );

  return (
    <Screen
      title={text.title}
      isScrollable={false}
      trailing={
        <Button
          isCompact
          variant="text"
          label={strings.brand.title}
          onPress={() => navigation.navigate('BrandKit')}
        />
      }
      toolbar={
        <>
          {scopes.length > 1 && (
            <SegmentedControl
              options={scopes.map((value) => ({ value, label: strings.roles.scopes[value] }))}
              value={scope}
              onChange={setScope}
            />
          )}
          <ChipGroup isScrollable>
            {FORMAT_IDS.map((id) => (
              <Chip
                key={id}
                role="radio"
                label={text.formats[id].name}
                isSelected={id === format}
                onPress={() => setFormat(id)}
              />
            ))}
          </ChipGroup>
        </>
      }
    >
      <CollectionBoundary collections={[BRAND_KIT, PUBLIC_PAGE, EVENTS]}>
        <DesignGrid
          key={`${format} ${scope}`}
          data={designs}
          minColumnCount={FORMATS[format].layout === 'wide' ? 1 : 2}
          keyExtractor={(design) => design.template_id}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary">
              {describeFormat(format, country).join(' · ')}
            </AppText>
          }
          renderCell={renderCell}
        />
      </CollectionBoundary>
    </Screen>
  );
}
