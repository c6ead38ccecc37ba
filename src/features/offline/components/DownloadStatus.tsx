import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CHUNK_BYTES } from '@region';
import { ActionButton, ask, attempt, Callout } from '@shared/components';
import { ProgressTrack } from '@shared/components/ProgressTrack';
import { space } from '@shared/design';
import { describeProblem, formatMegabytes } from '../rules/problems';
import { dropDownload, downloadPackage } from '../services/package.service';
import { usePackage } from '../store/package.store';
import type { StoredPackage } from '../types';

const Progress = memo(function Progress({ staged }: { staged: StoredPackage | null }) {
  const total = staged?.manifest.bytes ?? 0;
  const done = Math.min(total, (staged?.chunksDone ?? 0) * CHUNK_BYTES);
  const percent = total && Math.floor((100 * done) / total);
  return (
    <View style={styles.progress}>
      <ProgressTrack label="Map download" percent={percent} />
      <Text variant="bodyLarge">
        {staged
          ? `${percent}% · ${formatMegabytes(done)} of ${formatMegabytes(total)}`
          : 'Getting ready…'}
      </Text>
    </View>
  );
});

async function confirmCancel(): Promise<void> {
  const confirmed = await ask({
    title: 'Stop the download?',
    message: 'What has arrived so far will be deleted.',
    action: 'Stop',
    destructive: true,
  });
  if (!confirmed) return;
  await attempt(dropDownload, 'The download stopped, but its files could not be deleted.');
}

/** A download's progress, what it is waiting for or why it failed. Nothing when there is none. */
export const DownloadStatus = memo(function DownloadStatus() {
  const activity = usePackage((state) => state.activity);
  const staged = usePackage((state) => state.staged);
  if (activity.step === 'idle') return null;
  const kept = staged?.chunksDone ? ' What has arrived is kept.' : '';
  return (
    <View style={styles.status}>
      {(staged || activity.step === 'downloading') && <Progress staged={staged} />}
      {activity.step === 'waitingForWifi' && (
        <Callout
          tone="warning"
          icon="wifi-off"
          title="Waiting for Wi-Fi"
          message="The download carries on when you join Wi-Fi, or turn off Wi-Fi only."
        />
      )}
      {activity.step === 'waitingForWalk' && (
        <Callout
          tone="info"
          title="The new map is ready"
          message="It replaces this one when your walk ends."
        />
      )}
      {activity.step === 'failed' && (
        <>
          <Callout
            tone="error"
            title="The map did not download"
            message={describeProblem(activity.problem) + kept}
          />
          <ActionButton icon="refresh" label="Retry" onPress={() => void downloadPackage()} />
        </>
      )}
      <ActionButton look="plain" label="Stop download" onPress={() => void confirmCancel()} />
    </View>
  );
});

const styles = StyleSheet.create({
  status: { gap: space.sm },
  progress: { gap: space.xs },
});
