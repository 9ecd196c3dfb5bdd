import { listPositions } from '../commitments/commitments.js';
import { SCOPE_TABLE } from '../roles/roleTable.js';
import { isBlank } from '../text.js';

/** Returns `[{ id, linkName, isDone }]`: the setup of a user who has no campaign plan. */
export function listFirstSteps({ scope, page, drafts }) {
  return [
    { id: 'bio', linkName: 'page_bio', isDone: !isBlank(page.bio) },
    {
      id: SCOPE_TABLE[scope].page.positionsHeading,
      linkName: SCOPE_TABLE[scope].healthLinks.message,
      isDone: listPositions(page).length > 0,
    },
    {
      id: 'page',
      linkName: 'page_review',
      isDone: page.status === 'published',
    },
    { id: 'post', linkName: 'new_post', isDone: drafts.some(({ body }) => !isBlank(body)) },
  ];
}
