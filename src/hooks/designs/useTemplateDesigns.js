import { useMemo, useState } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { collectDesignFacts } from '../../../functions/domain/designs/collectDesignFacts.js';
import {
  getDesignScope,
  listTemplates,
} from '../../../functions/domain/designs/templates/index.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { SCOPES } from '../../../functions/domain/records/fields.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { fillTemplate } from '../../data/fillTemplate.js';
import { useProfile } from '../useProfile.js';
import { useRecords, useSingleton } from '../useRecords.js';

/** Returns one unsaved design for each template that suits `format` and `subject`. */
export function useTemplateDesigns({ format, scope, subject }) {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const events = useRecords(EVENTS);
  const [now] = useState(useServices().clock.now);

  const factsByScope = useMemo(
    () =>
      new Map(
        SCOPES.map((factScope) => [
          factScope,
          collectDesignFacts({ profile, page, events, scope: factScope, subject, now }),
        ]),
      ),
    [profile, page, events, subject, now],
  );
  return useMemo(
    () =>
      listTemplates({ format, scope, source: subject?.source }).map((template) =>
        fillTemplate({
          templateId: template.id,
          format,
          facts: factsByScope.get(getDesignScope(template, scope)),
        }),
      ),
    [format, scope, subject, factsByScope],
  );
}
