import { useShowOnDisplay } from '../../hooks/displays/useOperatorTools.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { SwitchRow } from '../ui/SwitchRow.js';

export function ShowOnDisplayRow() {
  const [isOn, setIsOn] = useShowOnDisplay();
  return (
    <SwitchRow
      icon="tv-outline"
      title="Appear on venue displays"
      caption="Only your name and photo"
      isOn={isOn}
      isDisabled={useIsOffline()}
      onChange={setIsOn}
    />
  );
}
