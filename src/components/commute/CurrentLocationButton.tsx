import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationResult } from '../../device/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { Button } from '../ui/Button';

interface Props {
  onResult: (result: LocationResult) => void;
}

export function CurrentLocationButton({ onResult }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { runAction, isRunning } = useAsyncAction();
  return (
    <Button
      label={t('commute.picker.currentLocation')}
      icon={LocateFixed}
      variant="text"
      isLoading={isRunning}
      onPress={() => runAction(async () => onResult(await location.getCurrentPosition()))}
    />
  );
}
