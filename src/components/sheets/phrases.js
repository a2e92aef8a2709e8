import {observer} from 'mobx-react';
import {t} from '../../locales';
import {buildPreview} from '../../utils/characters';
import {useStore} from '../hooks/use_store';
import {Notice} from '../layout/notice';
import {ChoiceSheet} from './choice_sheet';

export const PhrasesSheet = observer(function PhrasesSheet() {
  const items = useStore().phrases.records.map(({label, text}) => ({
    choice: text,
    title: label,
    subtitle: buildPreview(text),
  }));
  return (
    <ChoiceSheet title={t('phrases.title')} groups={[items]}>
      {items.length === 0 ? <Notice message={t('phrases.emptySheet')} /> : null}
    </ChoiceSheet>
  );
});
