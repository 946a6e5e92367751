export function getPostRef(db, postId) {
  return db.collection('timelinePosts').doc(postId);
}
