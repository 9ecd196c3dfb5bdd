import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { usePostFromItem } from '../../hooks/page/usePostFromItem.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page;

export default function PagePublishedScreen({ navigation, route }) {
  const { url, hasShareImage } = route.params;
  const { copyText, shareText, openUrl } = useTextActions();
  const startPost = usePostFromItem();
  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={strings.common.done} onPress={navigation.goBack} />
      <Button
        grow
        icon="share-outline"
        label={texts.published.share}
        onPress={() => shareText(url)}
      />
    </Row>
  );

  return (
    <Screen onBack={null} footer={footer}>
      <StatusView
        icon="checkmark-circle"
        title={texts.published.title}
        message={formatWebUrl(url)}
      />
      {!hasShareImage && <Banner message={texts.published.shareImageMissing} />}
      <ListGroup>
        <ListItem icon="open-outline" title={texts.openLivePage} onPress={() => openUrl(url)} />
        <ListItem icon="copy-outline" title={texts.copyLink} onPress={() => copyText(url)} />
        <ListItem
          icon="qr-code-outline"
          title={texts.qrCode.title}
          onPress={() => navigation.navigate('PageQrCode')}
        />
        <ListItem
          icon="create-outline"
          title={texts.published.writePost}
          onPress={() => startPost({ text: texts.published.postIdea(url) })}
        />
      </ListGroup>
    </Screen>
  );
}
