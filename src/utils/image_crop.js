const MAX_IMAGE_EDGE = 4096;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const ASPECT_RATIOS = {
  // Zero selects the whole image at first. An omitted ratio is 1:1 on iOS.
  free: {width: 0, height: 0},
  square: {width: 1, height: 1},
  fourByThree: {width: 4, height: 3},
};
export const CROP_PRESETS = Object.keys(ASPECT_RATIOS);

// Must be below 1: Android then re-encodes every crop, which drops GPS tags and
// applies `compressImageMaxBytes`.
const JPEG_QUALITY = 0.8;

/**
 * Returns the geometry and encoding options of `openCropper`. They require the
 * image-crop-picker patch in patches/, which adds `compressImageMaxBytes` and
 * makes `width` and `height` an aspect ratio instead of an output size.
 */
export function buildCropOptions(preset) {
  return {
    ...ASPECT_RATIOS[preset],
    freeStyleCropEnabled: preset === 'free',
    compressImageMaxWidth: MAX_IMAGE_EDGE,
    compressImageMaxHeight: MAX_IMAGE_EDGE,
    compressImageMaxBytes: MAX_IMAGE_BYTES,
    compressImageQuality: JPEG_QUALITY,
  };
}
