/** Reads every page of every collection from the server, and opens the share sheet with the file. */
export async function exportAccount(workspace) {
  const { profileId, services } = workspace;
  const { collection_names, ...account } = await workspace.callFunction('exportAccount', {});
  for (const collectionName of collection_names) {
    account[collectionName] = [];
    let afterId = null;
    do {
      const page = await workspace.callFunction('exportAccount', {
        collection_name: collectionName,
        after_id: afterId,
      });
      account[collectionName].push(...page.records);
      afterId = page.next_after_id;
    } while (afterId !== null);
  }
  const content = JSON.stringify(account, null, 1);
  const uri = await services.files.writeFile({
    profileId,
    name: 'rostrum-export.json',
    isTemporary: true,
    content,
  });
  await services.sharing.shareFile({ uri, mimeType: 'application/json' });
}
