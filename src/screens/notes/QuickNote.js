import {observer} from 'mobx-react';
import {useHeaderAction} from '../../components/header/use_header_action';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {DestinationBar} from '../../components/notes/destination_bar';
import {DraftInput} from '../../components/notes/draft_input';
import {t} from '../../locales';

export const QuickNoteScreen = observer(function QuickNoteScreen({navigation}) {
  const {draft} = useStore();
  useHeaderAction({
    label: t('common.save'),
    disabled: !draft.hasText,
    onPress: () => draft.saveDraft() && navigation.goBack(),
  });
  return (
    <Screen avoidsKeyboard footer={<DestinationBar />}>
      <DraftInput key={draft.revision} />
    </Screen>
  );
});
