import { memo } from 'react';
import { ActionButton } from '@shared/components';
import { useLocationAccess } from '../hooks/useFix';
import { askSystem, openLocationSettings } from '../services/permission.service';

/** The ways to make location usable, to stand under the reason why it is not. */
export const LocationButtons = memo(function LocationButtons() {
  const { access, canAsk } = useLocationAccess();
  return (
    <>
      {canAsk && (
        <ActionButton label="Allow location" onPress={() => void askSystem('whileUsing')} />
      )}
      {access !== 'notAsked' && (
        <ActionButton
          label="Open settings"
          look={canAsk ? 'outlined' : 'filled'}
          onPress={() => void openLocationSettings(access)}
        />
      )}
    </>
  );
});
