import {
  actOnCardSchema,
  DAY_MS,
  HOUR_MS,
  listGameCardsSchema,
  otherUserSchema,
  setGameEnabledSchema,
} from '@rambla/domain';
import { listGameCards } from './listGameCards.js';
import { actOnCard, undoMatch } from './matches.js';
import { setGameEnabled } from './players.js';

export const actions = {
  setGameEnabled: { callers: ['member'], schema: setGameEnabledSchema, handler: setGameEnabled },
  listGameCards: {
    callers: ['member'],
    schema: listGameCardsSchema,
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
    handler: listGameCards,
  },
  actOnCard: {
    callers: ['member'],
    schema: actOnCardSchema,
    rateLimit: { maxCount: 1000, windowMs: DAY_MS },
    handler: actOnCard,
  },
  undoMatch: { callers: ['member'], schema: otherUserSchema, handler: undoMatch },
};
