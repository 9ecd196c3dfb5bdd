import { lightFormat } from 'date-fns/lightFormat';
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

/** Returns `getImageProps(element)` for a scene's Images, and `imagesLoaded`, which they settle. */
function trackImageLoads(scene) {
  // A set, because a native Image reports each reload, for example after its first layout.
  const pendingElements = new Set(scene.elements.filter(({ image }) => image));
  let getImageProps;
  const imagesLoaded = new Promise((resolve, reject) => {
    if (pendingElements.size === 0) resolve();
    getImageProps = (element) => ({
      onLoad() {
        pendingElements.delete(element);
        if (pendingElements.size === 0) resolve();
      },
      onError: () => reject(new AppError('image_unreadable', `The ${element.type} failed to load`)),
    });
  });
  return { getImageProps, imagesLoaded };
}

/** Receiving apps show this name, and some cache their preview under it, so it has the time. */
const buildFileName = (now) => `Rostrum-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.png`;

/**
 * `captureDesign(design, resources)` resolves to the URI of a PNG at the design's exact size. The
 * caller renders `captureStage`, which is null between captures.
 */
export function useDesignCapture() {
  const workspace = useWorkspace();
  const { viewCapture, files, clock, createId } = workspace.services;
  const [captureStage, setCaptureStage] = useState(null);

  async function renderAndCapture(design, resources) {
    const scene = await loadScene(workspace, design, resources);
    const { getImageProps, imagesLoaded } = trackImageLoads(scene);
    const view = await new Promise((resolve) => {
      setCaptureStage(
        <CaptureStage
          key={createId()}
          scene={scene}
          layoutScale={viewCapture.getLayoutScale()}
          getImageProps={getImageProps}
          onMount={resolve}
        />,
      );
    });
    const { width, height } = scene;
    const uri = await viewCapture.capturePng(view, { width, height, imagesLoaded });
    const name = buildFileName(clock.now());
    return files.moveFile(uri, { profileId: workspace.profileId, name, isTemporary: true });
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
