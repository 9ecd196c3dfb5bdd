import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { deriveBrandTheme } from '../../../functions/domain/brand/deriveBrandTheme.js';
import { PAGE_LAYOUTS } from '../../../functions/domain/page/collections.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Icon from '../../design/Icon.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import { RADII } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { usePageAddress } from '../../hooks/page/usePageAddress.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import LayoutThumbnail from './LayoutThumbnail.js';

const texts = strings.page;

function LayoutOption({ layout, theme, isSelected, onPress }) {
  const borderColor = useColors().border;
  const name = texts.layout.names[layout];
  return (
    <Card
      role="radio"
      label={name}
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      style={styles.option}
      onPress={onPress}
    >
      <View style={[styles.thumbnail, { borderColor }]}>
        <LayoutThumbnail layout={layout} theme={theme} />
      </View>
      <Row gap="xs">
        {isSelected && <Icon name="checkmark-circle" color="primary" size={16} />}
        <AppText variant="label">{name}</AppText>
      </Row>
    </Card>
  );
}

export default function AppearanceFields() {
  const navigation = useNavigation();
  const { page, savePage } = usePageEditor();
  const [brandKit] = useSingleton(BRAND_KIT);
  const { url } = usePageAddress();
  const theme = deriveBrandTheme(brandKit.colors);
  return (
    <>
      <Row role="radiogroup" aria-label={texts.fields.layout} align="stretch" wrap>
        {PAGE_LAYOUTS.map((layout) => (
          <LayoutOption
            key={layout}
            layout={layout}
            theme={theme}
            isSelected={layout === page.layout}
            onPress={() => savePage({ layout })}
          />
        ))}
      </Row>
      <ListGroup>
        <ListItem
          icon="color-palette-outline"
          title={texts.fields.brand_kit}
          subtitle={texts.layout.brandKitHint}
          onPress={() => navigation.navigate('BrandKit')}
        />
        <ListItem
          icon="link-outline"
          title={texts.address.title}
          subtitle={formatWebUrl(url)}
          onPress={() => navigation.navigate('PageAddress')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, alignItems: 'center', padding: 6, borderWidth: 2 },
  thumbnail: {
    width: 72,
    height: 96,
    borderRadius: RADII.small,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
