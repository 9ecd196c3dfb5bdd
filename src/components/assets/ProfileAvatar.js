import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../functions/domain/brand/getInitials.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import AppText from '../../design/AppText.js';
import { useColors } from '../../design/useColors.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import AssetImage from './AssetImage.js';

/** The page's photo, or the user's initials. It is decorative. */
export default function ProfileAvatar({ size = 40 }) {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const backgroundColor = useColors().primaryContainer;
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  const initials = (
    <View aria-hidden style={[styles.initials, circle]}>
      <AppText
        variant="bodyStrong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(profile.display_name)}
      </AppText>
    </View>
  );
  return <AssetImage assetId={page.photo_path} style={circle} fallback={initials} />;
}

const styles = StyleSheet.create({ initials: { alignItems: 'center', justifyContent: 'center' } });
