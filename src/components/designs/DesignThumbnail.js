import { memo } from 'react';
import { buildAltText } from '../../../functions/domain/designs/buildAltText.js';
import { useDesignResources } from '../../hooks/designs/useDesignResources.js';
import { useScene } from '../../hooks/designs/useScene.js';
import ScenePreview from './ScenePreview.js';

function DesignThumbnail({ design, width }) {
  const scene = useScene(design, useDesignResources(design.scope));
  return <ScenePreview scene={scene} width={width} label={buildAltText(scene)} />;
}

export default memo(DesignThumbnail);
