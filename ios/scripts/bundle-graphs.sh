#!/bin/sh
# An Xcode build phase: copies the ONNX graphs into the app bundle.
set -eu

graph_directory="$SRCROOT/../model/output"
output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/graphs"

if [ ! -f "$graph_directory/neural.onnx" ]; then
  echo "error: model/output/neural.onnx is missing. Run 'npm run build:model -- --require-neural', then build again." >&2
  exit 1
fi

rm -rf "$output_directory"
mkdir -p "$output_directory"
cp "$graph_directory"/*.onnx "$output_directory"
