import { memo } from 'react';
import { changeSettings, useSettings } from '@features/settings';
import { SwitchRow } from '@shared/components';
import { noteNoticeSeen } from '../services/sending.service';

function choose(diagnostics: boolean): void {
  void changeSettings({ diagnostics });
  noteNoticeSeen();
}

export const DiagnosticsSwitch = memo(function DiagnosticsSwitch() {
  const isOn = useSettings((settings) => settings.diagnostics);
  return (
    <SwitchRow
      label="Send diagnostics"
      description="Tells us of a launch, crash or fault: which it was, the hour, the app’s version and whether this is iOS or Android. Never who or where you are."
      value={isOn}
      onChange={choose}
    />
  );
});
