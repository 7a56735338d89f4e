const PROJECT_DEVELOPMENT_PATH = /^(?:benchmarks|e2e|scripts|server)\/|(?:^|\/)(?:dev|__tests__)\//;
const PREVIEW_PACKAGE_PATH = /^node_modules\/(?:react-dom|react-native-web)\//;

/** The paths, relative to the project, that must not be in a release bundle. */
export function findDevelopmentSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths.filter(sourcePath =>
    (sourcePath.startsWith('node_modules/') ? PREVIEW_PACKAGE_PATH : PROJECT_DEVELOPMENT_PATH).test(
      sourcePath,
    ),
  );
}
