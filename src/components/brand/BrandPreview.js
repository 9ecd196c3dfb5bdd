import { useMemo } from 'react';
import { collectDesignFacts } from '../../../functions/domain/designs/collectDesignFacts.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { fillTemplate } from '../../data/fillTemplate.js';
import { RADII } from '../../design/tokens.js';
import { useDesignResources } from '../../hooks/designs/useDesignResources.js';
import { useScene } from '../../hooks/designs/useScene.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import ScenePreview from '../designs/ScenePreview.js';

/** A real design in the current brand kit. */
export default function BrandPreview() {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const { scope } = useScope();
  const now = useNow();
  const design = useMemo(() => {
    const facts = collectDesignFacts({ profile, page, events: [], scope, now });
    return fillTemplate({ templateId: 'introduction', format: 'landscape', facts });
  }, [profile, page, scope, now]);
  const scene = useScene(design, useDesignResources(scope));
  return (
    <ScenePreview scene={scene} label={strings.brand.previewLabel} borderRadius={RADII.card} />
  );
}
