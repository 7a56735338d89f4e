import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';

import { createActivationCodeBilling } from '../../services/billing/activationCodeBilling';
import type { DeviceAdapters } from '../types';
import { resolveBuildConfig } from './buildConfig';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { createLocationProvider } from './location';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import { NativeBlurView } from './views/NativeBlurView';
import { NativeDatePicker } from './views/NativeDatePicker';
import { NativeGradientView } from './views/NativeGradientView';
import { NativeMapView } from './views/NativeMapView';
import { NativePhotoView } from './views/NativePhotoView';

const DATABASE_NAME = 'zhuxing';

export function createNativeAdapters(): DeviceAdapters {
  const { apiBaseUrl, hasMapProvider } = resolveBuildConfig({
    platform: Platform.OS,
    isDebug: __DEV__,
    variables: Config,
  });

  return {
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStorage,
    connectivity: createConnectivity(apiBaseUrl),
    location: createLocationProvider(),
    photoPicker,
    photoFiles,
    documentPicker,
    sharing,
    clipboard: { getText: () => Clipboard.getString() },
    locale: { getLanguageTags: () => getLocales().map(locale => locale.languageTag) },
    links: {
      openAppSettings: () => Linking.openSettings(),
      openUrl: url => Linking.openURL(url),
    },
    api: { baseUrl: apiBaseUrl },
    createBilling: createActivationCodeBilling,
    views: {
      GradientView: NativeGradientView,
      BlurView: NativeBlurView,
      PhotoView: NativePhotoView,
      DatePicker: NativeDatePicker,
      MapView: hasMapProvider ? NativeMapView : null,
    },
  };
}
