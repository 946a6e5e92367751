import { omit } from 'es-toolkit/object/omit';
import { createPersistedStore, registerUserStore } from './stores.js';

const EMPTY_DRAFT = { body: '', photoUrl: null, replyToId: null };

/** What the user has typed but not sent, by conversation id. */
export const useChatDraftsStore = registerUserStore(createPersistedStore('chatDrafts', { drafts: {} }));

export function selectDraft({ drafts }, conversationId) {
  return drafts[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(conversationId, changes) {
  useChatDraftsStore.setState((state) => ({
    drafts: { ...state.drafts, [conversationId]: { ...selectDraft(state, conversationId), ...changes } },
  }));
}

export function clearDraft(conversationId) {
  useChatDraftsStore.setState(({ drafts }) => ({ drafts: omit(drafts, [conversationId]) }));
}
