/** Makes `applicant` a courier, or an operator of `placeId`, through an application that `admin` approves. */
export async function approveRole(server, { admin, applicant, role, placeId = null }) {
  await server.runAction(applicant, 'applyForRole', { role, placeId, message: 'Please approve me.' });
  await server.runAction(admin, 'decideApplication', {
    applicationId: `${applicant.id}_${placeId ?? role}`,
    isApproved: true,
  });
}
