import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../common/limits';
import type { PhotoSource } from '../../device/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import type { PhotoProblem } from '../../store/photos/photoThunks';
import { Notice } from '../ui/Notice';

interface Props {
  problem: PhotoProblem;
  source: PhotoSource;
}

const LIMIT_VALUES = {
  megabytes: LIMITS.photoBytes / 1024 ** 2,
  maxCount: LIMITS.photosPerListing,
};

export function PhotoProblemNotice({ problem, source }: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { runAction } = useAsyncAction();

  if (problem === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={CameraOff}
        title={t(`photos.deniedTitle.${source}`)}
        message={t(`photos.deniedMessage.${source}`)}
        action={{
          label: t('common.openSettings'),
          onPress: () => runAction(links.openAppSettings),
        }}
      />
    );
  }
  const message =
    problem === 'unavailable'
      ? t(`photos.unavailable.${source}`)
      : t(`photos.${problem}`, LIMIT_VALUES);
  return <Notice tone="warning" icon={TriangleAlert} message={message} />;
}
