import {
  approveMember,
  declineMember,
  handOverGroup,
  liftRemoval,
  removeMember,
} from '../../services/groups.service.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** The host's mutations. Each takes `{ groupId, memberId }`. */
export function useHostTools() {
  return {
    approveMember: useServiceMutation(approveMember),
    declineMember: useServiceMutation(declineMember),
    removeMember: useServiceMutation(removeMember),
    liftRemoval: useServiceMutation(liftRemoval, { successMessage: 'They can join again.' }),
    handOverGroup: useServiceMutation(handOverGroup, { successMessage: 'The group has a new host.' }),
  };
}
