import {useNavigation} from '@react-navigation/native';
import {Icon} from '../icons/icon';
import {Cell} from './cell';

/** A row that opens the screen `screenName`. */
export function LinkCell({screenName, ...props}) {
  const navigation = useNavigation();
  return (
    <Cell onPress={() => navigation.navigate(screenName)} {...props}>
      <Icon name="disclosure" size={16} color="secondaryText" />
    </Cell>
  );
}
