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
  const { callers, schema, rateLimit, handler } = action;
  const { data: parsedInput, error } = schema.safeParse(input);
  const callerKey = callers.includes('public') ? ipAddress : auth?.uid;
  const isCounted = rateLimit && callerKey && !error;

  const [caller] = await Promise.all([
    authorizeCaller(context.db, auth, action),
    isCounted && enforceRateLimit(context, `${handler.name}:${callerKey}`, rateLimit),
  ]);
  if (error) {
    const [issue] = error.issues;
    throw new DomainError('invalid_input', { field: issue.path.join('.'), reason: issue.message });
  }
  return handler({ ...context, ...caller }, parsedInput);
}
