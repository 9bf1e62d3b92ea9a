import type { Page } from '@playwright/test';

function recordTargetChanges(databaseByTargetId, form: URLSearchParams) {
  for (const [name, json] of form) {
    if (name.endsWith('___data__')) {
      const { database, addTarget, removeTarget } = JSON.parse(json);
      databaseByTargetId.delete(removeTarget);
      if (addTarget) {
        databaseByTargetId.set(addTarget.targetId, database);
      }
    }
  }
}

/**
 * The Firestore emulator never drops the listeners of a closed page, and runs their queries again in
 * every commit. Call this before `page` loads. The returned function sends the Listen protocol's
 * `removeTarget` for each listener; call it last, but before the page closes and ends its session.
 */
export function trackListenTargets(page: Page) {
  const databaseByTargetId = new Map();
  let sessionId;
  let lastPost;

  page.on('request', request => {
    if (!request.url().includes('/Listen/channel')) {
      return;
    }
    const url = new URL(request.url());
    const form = new URLSearchParams(request.postData() ?? '');
    sessionId = url.searchParams.get('SID');
    // Only the request that opens a session has no id.
    if (!sessionId) {
      databaseByTargetId.clear();
    }
    if (form.has('ofs')) {
      lastPost = { url, form };
      recordTargetChanges(databaseByTargetId, form);
    }
  });

  return async function removeListenTargets() {
    if (!sessionId) {
      return;
    }
    const { url, form } = lastPost;
    url.searchParams.set('SID', sessionId);
    url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
    const body = new URLSearchParams([
      ['count', databaseByTargetId.size],
      ['ofs', Number(form.get('ofs')) + Number(form.get('count'))],
      ...[...databaseByTargetId].map(([removeTarget, database], index) => [
        `req${index}___data__`,
        JSON.stringify({ database, removeTarget }),
      ]),
    ]);
    // The status is 400 if the session has already ended, as after a sign-out.
    await fetch(url, { method: 'POST', body });
  };
}
