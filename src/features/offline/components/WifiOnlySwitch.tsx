import { memo } from 'react';
import { changeSettings, useSettings } from '@features/settings';
import { SwitchRow } from '@shared/components';

export const WifiOnlySwitch = memo(function WifiOnlySwitch() {
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  return (
    <SwitchRow
      label="Wi-Fi only"
      description={wifiOnly ? 'Downloads wait for Wi-Fi.' : 'Downloads use any connection.'}
      value={wifiOnly}
      onChange={(value) => void changeSettings({ wifiOnly: value })}
    />
  );
});
