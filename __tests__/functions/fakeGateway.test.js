import { createFakeGateway } from '../../dev/functions/fakeGateway.js';
import { countDocuments } from '../../functions/src/core/documents.js';
import { describeGatewayContract } from '../support/gatewayContract.js';
import { db } from '../support/server.js';

describeGatewayContract({
  gateway: createFakeGateway(db),
  createApprovedToken: () => 'approved',
  createDeclinedToken: () => 'declined',
  countCharges: () => countDocuments(db.collection('fakeCharges')),
});
