import { defineAction } from './actions.js';

export const setGameEnabled = defineAction('social', 'setGameEnabled');
export const listGameCards = defineAction('social', 'listGameCards');
export const actOnCard = defineAction('social', 'actOnCard');
export const undoMatch = defineAction('social', 'undoMatch');
