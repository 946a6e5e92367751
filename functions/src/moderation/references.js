/** All reports about one target share a document. */
export function getReportId({ targetType, targetId }) {
  return `${targetType}_${targetId}`;
}

export function getReportRef(db, reportId) {
  return db.collection('reports').doc(reportId);
}
