import type { PlatformOSType } from 'react-native';

export interface BuildConfig {
  apiBaseUrl: string;
  hasMapProvider: boolean;
}

interface Build {
  platform: PlatformOSType;
  isDebug: boolean;
  /** The variables of the `.env` file that the app was built with. */
  variables: Readonly<Record<string, string | undefined>>;
}

/** The Android emulator reaches its host at 10.0.2.2. The iOS simulator shares the host's network. */
function getDevServerUrl(platform: PlatformOSType): string {
  return platform === 'android' ? 'http://10.0.2.2:3000' : 'http://127.0.0.1:3000';
}

export function resolveBuildConfig({ platform, isDebug, variables }: Build): BuildConfig {
  const configuredUrl = variables.API_BASE_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!isDebug && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL must start with https:// in a release build, received "${configuredUrl}"`,
    );
  }
  return {
    apiBaseUrl: configuredUrl || getDevServerUrl(platform),
    // Google Maps crashes on mount without a key. Apple Maps needs none.
    hasMapProvider: platform === 'ios' || Boolean(variables.GOOGLE_MAPS_API_KEY),
  };
}
