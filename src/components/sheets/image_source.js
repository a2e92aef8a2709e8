import {t} from '../../locales';
import {ChoiceSheet} from './choice_sheet';

export function ImageSourceSheet() {
  const items = [
    {choice: 'library', icon: 'image', title: t('images.library')},
    {choice: 'camera', icon: 'camera', title: t('images.camera')},
  ];
  return <ChoiceSheet title={t('images.sourceTitle')} groups={[items]} />;
}
