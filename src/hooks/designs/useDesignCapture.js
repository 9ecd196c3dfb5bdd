import { loadAsync } from 'expo-font';
import pTimeout from 'p-timeout';
import { useState } from 'react';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';
import { AppError } from '../../../functions/domain/errors.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import CaptureStage from '../../components/designs/canvas/CaptureStage.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { BRAND_FONT_FILES } from '../../data/brandFontFiles.js';
import { loadAsset } from '../../stores/assets/assets.js';
import { getImageIds } from './useScene.js';

const CAPTURE_TIMEOUT_MS = 45 * SECOND_MS;

async function loadScene(workspace, design, resources) {
  const { photoId, logoId } = getImageIds(design, resources);
  const [photo, logo] = await Promise.all([
    photoId && loadAsset(workspace, photoId),
    logoId && loadAsset(workspace, logoId),
    loadAsync(BRAND_FONT_FILES),
  ]);
  return buildScene(design, { ...resources, photo, logo });
}

/** Returns the `imageProps` for a scene's Images, and `imagesLoaded`, which their events settle. */
function trackImageLoads(scene) {
  let pendingCount = scene.elements.filter(({ image }) => image).length;
  const imageProps = {};
  const imagesLoaded = new Promise((resolve, reject) => {
    if (pendingCount === 0) resolve();
    imageProps.onLoad = () => {
      pendingCount -= 1;
      if (pendingCount === 0) resolve();
    };
    imageProps.onError = () =>
      reject(new AppError('image_unreadable', 'An image of the scene failed to load'));
  });
  return { imageProps, imagesLoaded };
}

/**
 * `captureDesign(design, resources)` resolves to the URI of a PNG at the design's exact size. The
 * caller renders `captureStage`, which is null between captures.
 */
export function useDesignCapture() {
  const workspace = useWorkspace();
  const { viewCapture, createId } = workspace.services;
  const [captureStage, setCaptureStage] = useState(null);

  async function renderAndCapture(design, resources) {
    const scene = await loadScene(workspace, design, resources);
    const { imageProps, imagesLoaded } = trackImageLoads(scene);
    const view = await new Promise((resolve) => {
      setCaptureStage(
        <CaptureStage
          key={createId()}
          scene={scene}
          layoutScale={viewCapture.getLayoutScale()}
          imageProps={imageProps}
          onMount={resolve}
        />,
      );
    });
    return viewCapture.capturePng(view, { width: scene.width, height: scene.height, imagesLoaded });
  }

  async function captureDesign(design, resources) {
    const message = new AppError('export_failed', `The capture exceeded ${CAPTURE_TIMEOUT_MS} ms`);
    try {
      return await pTimeout(renderAndCapture(design, resources), {
        milliseconds: CAPTURE_TIMEOUT_MS,
        message,
      });
    } finally {
      setCaptureStage(null);
    }
  }

  return { captureDesign, captureStage };
}
