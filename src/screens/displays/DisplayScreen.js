import { MINUTE_MS, SECOND_MS } from '@rambla/domain';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ChestScene } from '../../components/displays/ChestScene.js';
import { MainScene } from '../../components/displays/MainScene.js';
import { PairingScene } from '../../components/displays/PairingScene.js';
import { WinnerScene } from '../../components/displays/WinnerScene.js';
import { FontScaleLimitContext } from '../../components/ui/Text.js';
import { useHeartbeat, useOwnDisplay } from '../../hooks/displays/useDisplayDevice.js';
import { useCurrentChest } from '../../hooks/sweepstakes/useChests.js';
import { useNow } from '../../hooks/useNow.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { FixedTheme } from '../../theme/ThemeProvider.js';

const SCENE_DURATION_MS = 20 * SECOND_MS;

/** The whole app on a device that runs as a venue display. */
export function DisplayScreen() {
  const { enterDisplayMode } = usePlatform();
  const display = useOwnDisplay();

  useEffect(() => enterDisplayMode(), [enterDisplayMode]);

  return (
    <FixedTheme themeName="dark">
      <StatusBar hidden />
      <FontScaleLimitContext value={1}>
        {display?.paired ? (
          <PairedDisplay display={display} />
        ) : (
          <PairingScene pairCode={display?.pairCode} />
        )}
      </FontScaleLimitContext>
    </FixedTheme>
  );
}

/** Until its last minute, an open chest alternates with the orders and ads. */
function isChestShown({ opensAt, closesAt }, now) {
  return closesAt - now < MINUTE_MS || Math.floor((now - opensAt) / SCENE_DURATION_MS) % 2 !== 1;
}

function PairedDisplay({ display }) {
  const chest = useCurrentChest(display.placeId);

  useHeartbeat();

  return chest ? <ChestSequence display={display} chest={chest} /> : <MainScene display={display} />;
}

function ChestSequence({ display, chest }) {
  const now = useNow(SECOND_MS);

  if (chest.phase === 'open' && !isChestShown(chest, now)) {
    return <MainScene display={display} />;
  }
  const Scene = chest.phase === 'awarded' ? WinnerScene : ChestScene;
  return <Scene key={chest.id} display={display} chest={chest} />;
}
