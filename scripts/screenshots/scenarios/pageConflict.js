import { runServerAction } from '../../../test/support/runServerAction.js';

const PAGE = {
  id: 'main',
  priorities: 'Safe streets, fair rents, and buses that run late.',
  conflicts: [
    {
      id: 'conflict-1',
      field: 'priorities',
      item_id: null,
      item_field: null,
      text: 'Safe streets and libraries open on Sundays.',
    },
  ],
};

export async function captureScreens({ signIn, captureScreen, pressControl, openTab }) {
  const { uid } = await signIn({ role: 'candidate', isEmpty: true });
  await runServerAction('writeRecords', { uid, collectionName: 'public_page', records: [PAGE] });
  await openTab('Page');
  await pressControl('Compare');
  await captureScreen('compare');
}
