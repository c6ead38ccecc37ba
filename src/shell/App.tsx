import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { CrashScreenBoundary } from '@features/diagnostics';
import { ActionButton, BlankSlate } from '@shared/components';
import { NewerDatabaseError } from '@shared/database';
import { Providers } from './Providers';
import { Screens } from './Screens';
import { startUp, type FirstScreen } from './startUp';

type Launch = { first: FirstScreen } | { error: unknown } | null;

function failureAdvice(error: unknown): string {
  return error instanceof NewerDatabaseError
    ? 'Your routes and logbook were saved by a newer version of Fellway. Update the app to open them.'
    : 'Nothing has been deleted. Check that the phone has free storage and that Fellway is not open twice.';
}

export function App() {
  const [launch, setLaunch] = useState<Launch>(null);
  const start = useCallback(() => {
    void startUp()
      .then(
        (first) => setLaunch({ first }),
        (error: unknown) => setLaunch({ error }),
      )
      .finally(SplashScreen.hide);
  }, []);
  useEffect(start, [start]);

  return (
    <Providers>
      <StatusBar style="light" />
      <CrashScreenBoundary>
        {launch && 'first' in launch && <Screens first={launch.first} />}
        {launch && 'error' in launch && (
          <BlankSlate
            icon="database-alert-outline"
            title="Fellway could not open its data"
            message={failureAdvice(launch.error)}
          >
            <ActionButton label="Try again" onPress={start} />
          </BlankSlate>
        )}
      </CrashScreenBoundary>
    </Providers>
  );
}
