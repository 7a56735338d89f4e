#!/bin/sh
# An Xcode build phase. A release build with no HTTPS address would only fail when it launches.
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.." || exit 1
env_file="${ENVFILE:-.env}"
if ! grep -qsE "^API_BASE_URL *= *[\"']?https://" "$env_file"; then
  echo "error: A release build requires API_BASE_URL=https://... in $env_file. See docs/phone-builds.md."
  exit 1
fi
