#!/bin/bash
# Renders the SVG files in this directory into the PNG files of both native
# projects. Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

BACKGROUND_COLOR='#2B5C8A'
IOS_DIRECTORY=../ios/Kaishi/Images.xcassets
ANDROID_DIRECTORY=../android/app/src/main/res
MAGICK=$(command -v magick || command -v convert)

temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT

# Usage: mask_icon <shape> <ImageMagick draw primitive>
mask_icon() {
  "$MAGICK" "$temp_directory/square.png" \
    \( -size 2048x2048 xc:black -fill white -draw "$2" \) \
    -alpha off -compose CopyOpacity -composite "$temp_directory/$1.png"
}

# Usage: write_icon <shape> <size in pixels> <output path>
write_icon() {
  "$MAGICK" "$temp_directory/$1.png" -resize "$2x$2" -depth 8 -strip "$3"
}

# The square icon is the central two thirds of the adaptive layer.
rsvg-convert --width 3072 --background-color "$BACKGROUND_COLOR" icon_foreground.svg |
  "$MAGICK" png:- -shave 512x512 +repage -alpha off "$temp_directory/square.png"
mask_icon rounded 'roundrectangle 0,0 2047,2047 460,460'
mask_icon circle 'circle 1023.5,1023.5 1023.5,0'

# PNG24 has no alpha channel, which the App Store requires.
for size in 20 29 40 58 60 80 87 120 152 167 180 1024; do
  write_icon square "$size" "PNG24:$IOS_DIRECTORY/AppIcon.appiconset/icon_$size.png"
done
for scale in 2 3; do
  write_icon rounded $((96 * scale)) "$IOS_DIRECTORY/LaunchIcon.imageset/launch_icon@${scale}x.png"
done

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  output_directory="$ANDROID_DIRECTORY/mipmap-${density%:*}"
  dpi=${density#*:}
  write_icon rounded $((48 * dpi / 160)) "$output_directory/ic_launcher.png"
  write_icon circle $((48 * dpi / 160)) "$output_directory/ic_launcher_round.png"
  for layer in foreground monochrome; do
    rsvg-convert --width $((108 * dpi / 160)) "icon_$layer.svg" \
      --output "$output_directory/ic_launcher_$layer.png"
  done
done
write_icon rounded 384 "$ANDROID_DIRECTORY/drawable-xxxhdpi/launch_icon.png"
rsvg-convert --width 750 widget_preview.svg \
  --output "$ANDROID_DIRECTORY/drawable-nodpi/widget_preview.png"
