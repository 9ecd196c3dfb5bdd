import { CAMPAIGNS } from '../../functions/domain/campaigns/collections.js';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { buildContacts } from './buildContacts.js';
import { postForm } from './createPageServer.js';

/** Creates an account with the sample records on a reach server, and uses every server feature. */
export async function fillAccount(server) {
  const account = await server.createReachAccount({ isEmpty: false, contacts: buildContacts(3) });
  const callFunction = (name, input) => server.call(name, input, account);
  await callFunction('requestCode', { email: account.email });
  await callFunction('draft', { request_id: 'request-1', idea: 'Night bus' });
  await callFunction('reportOutput', { kind: 'post', text: 'Wrong.', reason: 'false' });
  await callFunction('refreshNews');

  const { slug, url } = await callFunction('changePageSlug', { slug: 'vote-for-the-night-bus' });
  await postForm(`${url}/join`, { name: 'Sam Lee', email: 'sam@example.org' });
  await postForm(`${url}/message`, { name: 'Sam Lee', email: 'sam@example.org', text: 'Hello.' });
  const message = (await account.listRecords(INBOX_MESSAGES)).find(
    ({ received }) => received?.text === 'Hello.',
  );
  await callFunction('sendInboxReply', { message_id: message.id, text: 'Thank you.' });

  await account.importCsv('Name,Email\nKim Park,kim@example.org');
  await callFunction('requestPhoneCode', { phone: '+13125550142' });
  await account.confirmSend();
  await account.writeRecords(CAMPAIGNS, [
    { id: 'sms', channel: 'sms', list_id: 'list-1', body: 'Hi.' },
  ]);
  await callFunction('sendCampaign', {
    ...(await callFunction('reviewCampaign', { campaign_id: 'sms' })),
    campaign_id: 'sms',
  });
  await server.runTasks();
  return { ...account, slug };
}
