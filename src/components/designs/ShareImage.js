import { useImperativeHandle, useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { getInitials } from '../../../functions/domain/brand/getInitials.js';
import { buildAltText } from '../../../functions/domain/designs/buildAltText.js';
import { createDesign } from '../../../functions/domain/designs/createDesign.js';
import { computeContentHash } from '../../../functions/domain/hash.js';
import { describePage } from '../../../functions/domain/page/pageSummary.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useDesignCapture } from '../../hooks/designs/useDesignCapture.js';
import { useScene } from '../../hooks/designs/useScene.js';
import { useNow } from '../../hooks/useNow.js';
import { saveAsset } from '../../stores/assets/assets.js';
import { compressImage } from '../../stores/assets/compressImage.js';
import ScenePreview from './ScenePreview.js';

// Messaging apps drop larger link images.
const MAX_SHARE_IMAGE_BYTES = 300_000;

/** The page's 1200 × 630 link image. `ref.current.captureAsset()` stores it and resolves to its id. */
export default function ShareImage({ ref, profile, page, brandKit, borderRadius }) {
  const workspace = useWorkspace();
  const { captureDesign, captureStage } = useDesignCapture();
  const name = profile.display_name;
  const { officeLine } = describePage({ profile, page, now: useNow() });
  const { headline, photo_path: photoId } = page ?? {};
  const design = useMemo(() => {
    const texts = { name, office: officeLine, headline };
    return createDesign({ templateId: 'link_preview', format: 'landscape', texts, photoId });
  }, [name, officeLine, headline, photoId]);
  const resources = useMemo(
    () => ({ brandKit: brandKit ?? BRAND_KIT.defaults, initials: getInitials(name) }),
    [brandKit, name],
  );
  const scene = useScene(design, resources);

  useImperativeHandle(ref, () => ({
    async captureAsset() {
      const image = await compressImage(workspace.services.photos, {
        uri: await captureDesign(design, resources),
        mimeType: 'image/jpeg',
        maxSide: design.width,
        maxBytes: MAX_SHARE_IMAGE_BYTES,
      });
      // With the content hash as its id, republishing an unchanged image adds no asset.
      return saveAsset(workspace, { ...image, id: computeContentHash(image.data) });
    },
  }));

  return (
    <>
      <ScenePreview scene={scene} label={buildAltText(scene)} borderRadius={borderRadius} />
      {captureStage}
    </>
  );
}
