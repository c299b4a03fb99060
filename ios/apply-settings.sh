#!/bin/bash
# An Xcode build phase: puts the build's settings into the built app.
set -euo pipefail

app="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cd "$SRCROOT/.."

"$NODE_BINARY" -e '
  const {infoPlistSettings} = require("./buildSettings/ios");
  const settings = infoPlistSettings(process.env.CONFIGURATION);
  for (const [key, value] of Object.entries(settings)) {
    console.log(key, JSON.stringify(value));
  }
' | while read -r key json; do
  plutil -replace "$key" -json "$json" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done

rm -f "$app/GoogleService-Info.plist"
if [ -f ios/GoogleService-Info.plist ]; then
  cp ios/GoogleService-Info.plist "$app/"
fi
