import { memo } from 'react';
import { changeSettings, useSettings } from '@features/settings';
import { SwitchRow } from '@shared/components/SwitchRow';

export const WifiOnlySwitch = memo(function WifiOnlySwitch() {
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  return (
    <SwitchRow
      label="Wi-Fi only"
      description={
        wifiOnly ? 'The map downloads only on Wi-Fi.' : 'The map downloads on any connection.'
      }
      value={wifiOnly}
      onChange={(value) => void changeSettings({ wifiOnly: value })}
    />
  );
});
