import { useState } from 'react';
import { AttendeeList } from '../../components/events/AttendeeList.js';
import { DoorCamera } from '../../components/events/DoorCamera.js';
import { EventQueryScreen } from '../../components/events/EventQueryScreen.js';
import { getScanTone, ScanResult } from '../../components/events/ScanResult.js';
import { TypedCodeEntry } from '../../components/events/TypedCodeEntry.js';
import { Button } from '../../components/ui/Button.js';
import { ScreenFooter } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { Column } from '../../components/ui/Stack.js';
import { SummaryRow } from '../../components/ui/SummaryRow.js';
import { useDoorScan } from '../../hooks/events/useDoorScan.js';
import { useAdmissions } from '../../hooks/events/useTickets.js';

const MODE_OPTIONS = [
  { value: 'camera', label: 'Camera', icon: 'scan-outline' },
  { value: 'code', label: 'Code', icon: 'keypad-outline' },
  { value: 'name', label: 'Name', icon: 'search-outline' },
];

export function DoorScreen({ route }) {
  return (
    <EventQueryScreen eventId={route.params.eventId} title="Door scan">
      {(event) => <DoorPage event={event} />}
    </EventQueryScreen>
  );
}

function DoorPage({ event }) {
  const [mode, setMode] = useState('camera');
  const { scan, scanTarget, handleCameraCode, retryScan, clearScan } = useDoorScan(event.id);
  const admissions = useAdmissions(event.id);
  const isChecking = scan?.result === 'checking';

  function changeMode(nextMode) {
    setMode(nextMode);
    if (!isChecking) {
      clearScan();
    }
  }

  return (
    <ScreenLayout title="Door scan" subtitle={event.title} isModal glowTone={scan && getScanTone(scan)}>
      <Column hasGutter>
        <SegmentedControl label="Entry method" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      </Column>
      <Column isFlexible>
        {mode === 'camera' && (
          <DoorCamera
            isCompact={scan !== null}
            onCode={handleCameraCode}
            onTypeCode={() => changeMode('code')}
          />
        )}
        {mode === 'code' && !scan && <TypedCodeEntry onSubmit={scanTarget} />}
        {mode === 'name' && !scan && (
          <AttendeeList
            eventId={event.id}
            requiresName
            actionLabel="Let in"
            onAction={(ticketId) => scanTarget({ ticketId })}
          />
        )}
        {scan && <ScanResult scan={scan} timeZone={event.timeZone} />}
      </Column>
      <ScreenFooter>
        <SummaryRow
          label="Admitted so far"
          value={admissions && `${admissions.admittedCount} of ${admissions.ticketCount}`}
        />
        {scan?.result === 'not_checked' && <Button label="Check again" onPress={retryScan} />}
        {scan && (
          <Button
            label="Next ticket"
            icon="scan-outline"
            variant="neutral"
            isBusy={isChecking}
            onPress={clearScan}
          />
        )}
      </ScreenFooter>
    </ScreenLayout>
  );
}
