import { StyleSheet } from 'react-native';
import { summarizeContent } from '../../../functions/domain/page/pageSummary.js';
import { selectVisibleContent } from '../../../functions/domain/page/visibleContent.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import { SPACING } from '../../design/tokens.js';
import ShareImage from '../designs/ShareImage.js';

/** The page's link as a messaging app shows it. `imageRef` is the ShareImage's ref. */
export default function LinkPreview({ imageRef, snapshot, url, now }) {
  const content = selectVisibleContent(snapshot, now);
  const { title, description } = summarizeContent(content);
  return (
    <Card style={styles.card}>
      <ShareImage
        ref={imageRef}
        profile={content.profile}
        page={content.page}
        brandKit={snapshot.brand_kit}
        borderRadius={0}
      />
      <Column gap="none" style={styles.caption}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
        <AppText variant="caption" color="primary">
          {formatWebUrl(url)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  caption: { padding: SPACING.md },
});
