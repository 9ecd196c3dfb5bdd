import { useImperativeHandle, useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { formatDisplayUrl } from '../../../functions/domain/designs/collectDesignFacts.js';
import { createDesign } from '../../../functions/domain/designs/createDesign.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useDesignCapture } from '../../hooks/designs/useDesignCapture.js';
import { useScene } from '../../hooks/designs/useScene.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import ScenePreview from './ScenePreview.js';

/** A branded square with the QR code of `url`. `ref.current.shareImage()` opens the share sheet. */
export default function QrCodeImage({ ref, url, caption }) {
  const { sharing } = useServices();
  const [brandKit] = useSingleton(BRAND_KIT);
  const { captureDesign, captureStage } = useDesignCapture();
  const design = useMemo(() => {
    const texts = { headline: caption, website: formatDisplayUrl(url) };
    return createDesign({ templateId: 'page_qr_code', format: 'social_square', texts });
  }, [caption, url]);
  const resources = useMemo(() => ({ brandKit, pageUrl: url }), [brandKit, url]);
  const scene = useScene(design, resources);

  useImperativeHandle(ref, () => ({
    async shareImage() {
      await sharing.shareFile({
        uri: await captureDesign(design, resources),
        mimeType: 'image/png',
      });
    },
  }));

  return (
    <>
      <ScenePreview scene={scene} label={strings.designs.qrCodeLabel(url)} />
      {captureStage}
    </>
  );
}
