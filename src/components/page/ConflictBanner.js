import { useNavigation } from '@react-navigation/native';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';

export default function ConflictBanner({ conflicts }) {
  const navigation = useNavigation();
  if (conflicts.length === 0) return null;
  return (
    <Banner
      icon="git-compare-outline"
      message={strings.page.conflicts.notice(conflicts.length)}
      actionLabel={strings.page.conflicts.compare}
      onAction={() => navigation.navigate('PageConflicts')}
    />
  );
}
