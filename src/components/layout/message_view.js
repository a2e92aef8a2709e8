import {ScrollView, StyleSheet} from 'react-native';
import {TextButton} from '../buttons/text_button';
import {Introduction} from './introduction';

/** An empty or failed state that fills its parent: the cause and the next step. */
export function MessageView({icon, title, message, actionLabel, onAction}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Introduction icon={icon} title={title} message={message} />
      {onAction ? (
        <TextButton isPrimary label={actionLabel} onPress={() => onAction()} />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 32,
  },
});
