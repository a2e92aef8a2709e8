import {Icon} from '../icons/icon';
import {Cell} from './cell';

export function ChoiceCell({isSelected, ...props}) {
  return (
    <Cell role="radio" aria-checked={isSelected} {...props}>
      {isSelected ? <Icon name="checkmark" size={20} /> : null}
    </Cell>
  );
}
