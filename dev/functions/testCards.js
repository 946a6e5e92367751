/** The payment tokens that the fake gateway knows. */
export const TEST_CARDS = {
  approved: { label: 'Approve', caption: 'The charge succeeds', chargeStatus: 'succeeded' },
  declined: { label: 'Decline', caption: 'The bank refuses', chargeStatus: 'declined' },
  timeoutAfterCharge: {
    label: 'Time out after charging',
    caption: 'Confirmed by the next minute job',
    chargeStatus: 'succeeded',
    hasTimeout: true,
  },
  timeoutBeforeCharge: {
    label: 'Time out before charging',
    caption: 'Declined after 10 minutes',
    hasTimeout: true,
  },
  refundFailure: {
    label: 'Approve, then fail a refund',
    caption: 'The retry succeeds',
    chargeStatus: 'succeeded',
    refundFailureCount: 1,
  },
};
