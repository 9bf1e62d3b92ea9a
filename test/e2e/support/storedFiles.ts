/** The preview's file storage, by path. It keeps each file as `{path, bytes}` in IndexedDB. */
function readStoredFiles(page) {
  return page.evaluate(async () => {
    const awaitRequest = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await awaitRequest(indexedDB.open('corsia-files'));
    const files = await awaitRequest(
      database.transaction('files').objectStore('files').getAll(),
    );
    return Object.fromEntries(
      files.map(({ path, bytes }) => [path, new TextDecoder().decode(bytes)]),
    );
  });
}

export async function readStoredText(page) {
  return JSON.stringify(await readStoredFiles(page));
}
