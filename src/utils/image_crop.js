export const MAX_IMAGE_EDGE = 4096;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const ASPECT_RATIOS = {
  square: {width: 1, height: 1},
  fourByThree: {width: 4, height: 3},
};
export const CROP_PRESETS = ['free', ...Object.keys(ASPECT_RATIOS)];

// Must be below 1: Android then re-encodes every crop, which drops GPS tags.
const JPEG_QUALITY = 0.8;
// File size is only roughly proportional to pixel count.
const DOWNSCALE_MARGIN = 0.85;

function scaleToFit({width, height}, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

// An integer multiple of `ratio`, because a rounded size would stretch the crop.
function getLargestCropSize({width, height}, ratio, maxEdge) {
  const maxFactor = Math.min(
    Math.min(width, maxEdge) / ratio.width,
    Math.min(height, maxEdge) / ratio.height,
  );
  const factor = Math.max(1, Math.floor(maxFactor));
  return {width: ratio.width * factor, height: ratio.height * factor};
}

// The cropper uses `width` and `height` as both aspect ratio and output size,
// so it enlarges a smaller selection to this size. No option prevents that.
function getOutputSize({image, preset, platform, maxEdge}) {
  if (preset !== 'free') {
    return getLargestCropSize(image, ASPECT_RATIOS[preset], maxEdge);
  }
  // iOS fits the selection into the size, 200 x 200 by default. Android would
  // stretch it to the size, and keeps its pixels when there is none.
  return platform === 'ios' ? scaleToFit(image, maxEdge) : {};
}

/** Returns the geometry and encoding options of `openCropper` for `image`. */
export function buildCropOptions({
  image,
  preset,
  platform,
  maxEdge = MAX_IMAGE_EDGE,
}) {
  return {
    ...getOutputSize({image, preset, platform, maxEdge}),
    freeStyleCropEnabled: preset === 'free',
    compressImageMaxWidth: maxEdge,
    compressImageMaxHeight: maxEdge,
    compressImageQuality: JPEG_QUALITY,
  };
}

/**
 * Returns null if `crop`, the cropper's `{width, height, size}`, can be
 * uploaded. Otherwise returns the `{preset, maxEdge}` of another attempt.
 */
export function findCropCorrection({crop, preset, platform}) {
  const longEdge = Math.max(crop.width, crop.height);
  // When the selection is the whole image, Android keeps an EXIF quarter turn
  // but scales the unrotated pixels, which swaps the edges and stretches the
  // image. A free crop starts with the same selection and is not scaled.
  if (platform === 'android' && preset !== 'free' && crop.width < crop.height) {
    return {preset: 'free', maxEdge: longEdge};
  }
  if (crop.size > MAX_IMAGE_BYTES) {
    const scale = Math.sqrt(MAX_IMAGE_BYTES / crop.size) * DOWNSCALE_MARGIN;
    return {preset, maxEdge: Math.floor(longEdge * scale)};
  }
  return null;
}
