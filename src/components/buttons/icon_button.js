import {Icon} from '../icons/icon';
import {Touchable} from './touchable';

export function IconButton({icon, label, color, disabled, onPress}) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
