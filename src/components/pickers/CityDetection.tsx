import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCityCodeAt } from '../../domain/geo/cityLocator';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  onDetect: (cityCode: string) => void;
}

type Failure = 'denied' | 'unavailable' | 'outsideMainland';

/** Finds the current city on the device, or says why it could not. */
export function CityDetection({ onDetect }: Props): ReactElement {
  const { t } = useTranslation();
  const { location, links } = useDevice();
  const { runAction, isRunning } = useAsyncAction();
  const [failure, setFailure] = useState<Failure | null>(null);

  // A position that arrives after the picker has closed must not replace a manual choice.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const detectCity = async () => {
    setFailure(null);
    const result = await location.getCurrentPosition();
    if (!isMounted.current) return;
    if (result.status !== 'located') return setFailure(result.status);
    const cityCode = findCityCodeAt(result.point);
    if (cityCode === undefined) setFailure('outsideMainland');
    else onDetect(cityCode);
  };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runAction(() => links.openAppSettings()),
  };

  return (
    <>
      <Button
        label={t(isRunning ? 'editor.city.detecting' : 'editor.city.detect')}
        variant="secondary"
        icon={LocateFixed}
        isLoading={isRunning}
        onPress={() => runAction(detectCity)}
      />
      {failure && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t(`editor.city.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
