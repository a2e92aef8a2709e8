import {t} from '../../locales';
import {CROP_PRESETS} from '../../utils/image_crop';
import {ChoiceSheet} from './choice_sheet';

const PRESET_ICONS = {
  free: 'cropFree',
  square: 'cropSquare',
  fourByThree: 'cropFourByThree',
};

export function ImageCropSheet() {
  const items = CROP_PRESETS.map(preset => ({
    choice: preset,
    icon: PRESET_ICONS[preset],
    title: t(`images.presets.${preset}`),
  }));
  return <ChoiceSheet title={t('images.cropTitle')} groups={[items]} />;
}
