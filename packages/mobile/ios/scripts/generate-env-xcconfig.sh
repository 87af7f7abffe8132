#!/bin/bash
# Exposes .env as build settings, which the entitlements file can reference.
set -e

"$SRCROOT/../../../node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb" \
  "$SRCROOT/.." "$SRCROOT/Env.generated.xcconfig"
