#!/bin/bash
# The "Bundle React Native code and images" build phase. Xcode runs it in this directory.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -f sentry.properties ]; then
  # Also uploads the source map of a release build.
  /bin/bash ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh "$BUNDLE_SCRIPT"
else
  /bin/bash "$BUNDLE_SCRIPT"
fi
