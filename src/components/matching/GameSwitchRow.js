import { useGameSwitch } from '../../hooks/matching/useGameSwitch.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { SwitchRow } from '../ui/SwitchRow.js';

export function GameSwitchRow() {
  const { isOn, setIsOn, isUnderage } = useGameSwitch();
  const isOffline = useIsOffline();

  return (
    <SwitchRow
      icon="heart-outline"
      title="Matching game"
      caption={isUnderage ? 'For ages 18 and over' : 'See and be seen in your region'}
      isOn={isOn}
      isDisabled={isUnderage || isOffline}
      onChange={setIsOn}
    />
  );
}
