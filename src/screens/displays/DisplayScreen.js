import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ChestScene } from '../../components/displays/ChestScene.js';
import { MainScene } from '../../components/displays/MainScene.js';
import { PairingScene } from '../../components/displays/PairingScene.js';
import { WinnerScene } from '../../components/displays/WinnerScene.js';
import { useHeartbeat, useOwnDisplay } from '../../hooks/displays/useDisplayDevice.js';
import { useCurrentChest } from '../../hooks/sweepstakes/useChests.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { FixedTheme } from '../../theme/ThemeProvider.js';

/** The whole app on a device that runs as a venue display. */
export function DisplayScreen() {
  const { enterDisplayMode } = usePlatform();
  const display = useOwnDisplay();

  useEffect(() => enterDisplayMode(), [enterDisplayMode]);

  return (
    <FixedTheme themeName="dark">
      <StatusBar hidden />
      {display?.paired ? <PairedDisplay display={display} /> : <PairingScene pairCode={display?.pairCode} />}
    </FixedTheme>
  );
}

function PairedDisplay({ display }) {
  const chest = useCurrentChest(display.placeId);

  useHeartbeat();

  if (!chest) {
    return <MainScene display={display} />;
  }
  const Scene = chest.phase === 'awarded' ? WinnerScene : ChestScene;
  return <Scene key={chest.id} display={display} chest={chest} />;
}
