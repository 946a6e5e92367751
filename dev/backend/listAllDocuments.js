/** Returns a snapshot of every document below `parent`, at any depth. */
export async function listAllDocuments(parent) {
  const snapshots = [];
  for (const collectionRef of await parent.listCollections()) {
    for (const snapshot of await collectionRef.firestore.getAll(...(await collectionRef.listDocuments()))) {
      snapshots.push(snapshot, ...(await listAllDocuments(snapshot.ref)));
    }
  }
  return snapshots.filter(({ exists }) => exists);
}
