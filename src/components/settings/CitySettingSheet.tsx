import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { CityPicker } from '../pickers/CityPicker';

interface Props {
  onClose: () => void;
}

/** Chooses the city that new communities start in. */
export function CitySettingSheet({ onClose }: Props): ReactElement {
  const saveSettings = useSaveSettings();
  const selectedCityCode = useAppSelector(state => state.settings.cityCode);
  return (
    <CityPicker
      selectedCityCode={selectedCityCode}
      onSelect={({ cityCode, isDetected }) =>
        saveSettings({ cityCode, isCityDetected: isDetected })
      }
      onClose={onClose}
    />
  );
}
