#!/bin/sh
# Xcode build phase. A debug build may reach Metro and the API over HTTP on the
# local network. A release build keeps the HTTPS-only default and needs an API address.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${API_BASE_URL:-}" in
  https://?*) ;;
  *)
    echo "error: API_BASE_URL '${API_BASE_URL:-}' must start with https://"
    exit 1
    ;;
esac
