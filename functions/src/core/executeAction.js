import { DomainError } from '@rambla/domain';
import { authorizeCaller } from './authorizeCaller.js';
import { enforceRateLimit } from './rateLimits.js';

/**
 * Authorizes, validates and rate-limits one request, then runs its handler.
 *
 * An `action` is `{ callers, role?, schema, rateLimit?, handler }`. `callers` and `role` are described in
 * authorizeCaller.js. `rateLimit` counts by caller, or by `ipAddress` for a public action.
 */
export async function executeAction(context, action, { auth, ipAddress, input }) {
  const caller = await authorizeCaller(context.db, auth, action);
  const parsedInput = parseInput(action.schema, input);
  if (action.rateLimit) {
    await enforceRateLimit(
      context,
      `${action.handler.name}:${caller.userId ?? caller.displayId ?? ipAddress}`,
      action.rateLimit,
    );
  }
  return action.handler({ ...context, ...caller }, parsedInput);
}

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new DomainError('invalid_input', { field: issue.path.join('.'), reason: issue.message });
  }
  return result.data;
}
