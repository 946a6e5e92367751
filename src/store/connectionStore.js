import { create } from 'zustand';

/** The app is offline while there is a fault: no network, no database connection or a failed listener. */
export const useConnectionStore = create(() => ({ faultIds: [] }));

export function setConnectionFault(faultId, hasFault) {
  useConnectionStore.setState(({ faultIds }) => {
    const otherFaultIds = faultIds.filter((id) => id !== faultId);
    return { faultIds: hasFault ? [...otherFaultIds, faultId] : otherFaultIds };
  });
}
