#!/bin/bash
# Fails a release build whose .env the app would reject at launch.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

# Xcode may have read the build settings before .env last changed. The `sed`
# undoes the xcconfig escaping of "//" as "/$()/".
"$SRCROOT/scripts/generate-env-xcconfig.sh"
for name in API_URL PASSKEY_DOMAIN; do
  if ! sed 's/\$()//g' "$SRCROOT/Env.generated.xcconfig" | grep -qxF "$name=${!name}"; then
    echo "error: $name is missing from .env or has just changed. Set it and build again." >&2
    exit 1
  fi
done

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts
