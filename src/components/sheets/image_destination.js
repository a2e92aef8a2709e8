import {t} from '../../locales';
import {Notice} from '../layout/notice';
import {ChoiceSheet} from './choice_sheet';

export function ImageDestinationSheet() {
  const items = [
    {choice: 'gcs', icon: 'project', title: t('images.projectStorage')},
    {choice: 'gyazo', icon: 'link', title: t('images.gyazo')},
  ];
  return (
    <ChoiceSheet title={t('images.destinationTitle')} groups={[items]}>
      <Notice message={t('images.destinationHint')} />
    </ChoiceSheet>
  );
}
