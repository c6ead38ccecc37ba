import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { Region } from '@region';
import { ActionButton, BlankSlate } from '@shared/components';
import { isDamaged, usePackage, useRegion } from '../store/package.store';

const DownloadPrompt = memo(function DownloadPrompt() {
  const navigation = useNavigation();
  const damaged = usePackage(isDamaged);
  const started = usePackage(({ activity }) => activity.step !== 'idle');
  const title = damaged ? 'The map is damaged' : 'You need the map for this';
  return (
    <BlankSlate
      icon={damaged ? 'map-marker-alert-outline' : 'map-outline'}
      title={started ? 'The map is not all here yet' : title}
      message={
        damaged
          ? 'Download it again to mend it. Your routes and logbook are safe.'
          : 'Download it once, and planning and navigation work with no signal.'
      }
    >
      <ActionButton
        icon="download"
        label={started ? 'See the download' : 'Get the map'}
        onPress={() => navigation.navigate('Download')}
      />
    </BlankSlate>
  );
});

/** Shows the download prompt in place of its children when there is no package. */
export function RegionGate({ children }: { children: (region: Region) => ReactNode }) {
  const region = useRegion();
  return region ? children(region) : <DownloadPrompt />;
}
