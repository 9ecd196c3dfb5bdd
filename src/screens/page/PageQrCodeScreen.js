import { useRef } from 'react';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import QrCodeImage from '../../components/designs/QrCodeImage.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { usePageAddress } from '../../hooks/page/usePageAddress.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.qrCode;

export default function PageQrCodeScreen({ navigation }) {
  const { isSandbox } = useWorkspace();
  const profile = useProfile();
  const { page } = usePageEditor();
  const { url, isClaimed } = usePageAddress();
  const { copyText } = useTextActions();
  const { guardAction } = useActionGuard({ kind: 'publish' });
  const imageRef = useRef(null);
  const sharing = useAsyncAction(() => imageRef.current.shareImage());

  // A code for an unclaimed slug could end up on a leaflet that leads to someone else's page.
  if (!isClaimed && !isSandbox) {
    return (
      <Screen title={texts.title}>
        <StatusView
          icon="qr-code-outline"
          {...texts.noAddress}
          onAction={() => navigation.navigate('PageAddress')}
        />
      </Screen>
    );
  }

  const footer = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        label={strings.page.copyLink}
        onPress={() => guardAction(() => copyText(url))}
      />
      <Button
        grow
        icon="share-outline"
        label={texts.shareImage}
        isLoading={sharing.isRunning}
        onPress={() => guardAction(sharing.runAction)}
      />
    </Row>
  );

  return (
    <CollectionBoundary collections={[PUBLIC_PAGE]} screenTitle={texts.title}>
      <Screen title={texts.title} footer={footer}>
        {page.status !== 'published' && (
          <Banner message={isSandbox ? texts.example : texts.notLive} />
        )}
        <QrCodeImage ref={imageRef} url={url} caption={profile.display_name} />
        <AppText color="textSecondary" align="center">
          {texts.advice}
        </AppText>
      </Screen>
    </CollectionBoundary>
  );
}
