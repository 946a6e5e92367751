import { getUserRef } from '../account/references.js';
import { eraseMessage } from '../chat/deleteMessages.js';
import { getConversationRef, getMessageRef } from '../chat/references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument } from '../core/documents.js';
import { eraseProduct } from '../market/products.js';
import { getProductRef } from '../market/references.js';
import { erasePost } from '../timeline/posts.js';
import { getPostRef } from '../timeline/references.js';

/**
 * What can be reported, by `targetType`. `loadContent` returns `{ authorId, text, photoUrls }` if the caller
 * can see the target. `eraseContent` is absent where there is nothing to remove.
 */
export const REPORT_TARGETS = {
  user: {
    async loadContent({ db }, transaction, userId) {
      const { displayName, photoUrl } = await getRequiredDocument(transaction, getUserRef(db, userId));
      return { authorId: userId, text: displayName, photoUrls: [photoUrl].filter(Boolean) };
    },
  },
  message: {
    async loadContent({ db, userId }, transaction, messageId) {
      const { conversationId, senderId, body, photoUrl } = await getRequiredDocument(
        transaction,
        getMessageRef(db, messageId),
      );
      const { memberIds } = await getRequiredDocument(transaction, getConversationRef(db, conversationId));
      assertOwner(userId, ...memberIds);
      return { authorId: senderId, text: body, photoUrls: [photoUrl].filter(Boolean) };
    },
    eraseContent: eraseMessage,
  },
  post: {
    loadContent: ({ db }, transaction, postId) => getRequiredDocument(transaction, getPostRef(db, postId)),
    eraseContent: erasePost,
  },
  product: {
    async loadContent({ db }, transaction, productId) {
      const { sellerId, title, photoUrls } = await getRequiredDocument(
        transaction,
        getProductRef(db, productId),
      );
      return { authorId: sellerId, text: title, photoUrls };
    },
    eraseContent: eraseProduct,
  },
};
