import { GLOBAL_REGION_KEY } from '@rambla/domain';
import { SweepstakeList } from '../../components/sweepstakes/SweepstakeList.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';

/** The admin's tools for sweepstakes that belong to no place. */
export function GlobalSweepstakesScreen({ navigation }) {
  return (
    <ScreenLayout title="Global draws">
      <SweepstakeList
        scopeField="regionKey"
        scopeValues={[GLOBAL_REGION_KEY]}
        ListHeaderComponent={
          <>
            <ListRow
              icon="add"
              title="New sweepstake"
              onPress={() => navigation.navigate('SweepstakeForm', { placeId: null, sponsor: 'Rambla' })}
            />
            <ListRow
              icon="checkmark-done-outline"
              title="Redeem a claim code"
              onPress={() => navigation.navigate('RedeemPrize', { placeId: null })}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
