import { HOUR_MS, requestSignInCodeSchema, verifySignInCodeSchema } from '@rambla/domain';
import { requestSignInCode } from './requestSignInCode.js';
import { verifySignInCode } from './verifySignInCode.js';

// These limits count by IP address, which all guests on a venue's Wi-Fi share.
export const actions = {
  requestSignInCode: {
    callers: ['public'],
    schema: requestSignInCodeSchema,
    rateLimit: { maxCount: 100, windowMs: HOUR_MS },
    handler: requestSignInCode,
  },
  verifySignInCode: {
    callers: ['public'],
    schema: verifySignInCodeSchema,
    rateLimit: { maxCount: 300, windowMs: HOUR_MS },
    handler: verifySignInCode,
  },
};
