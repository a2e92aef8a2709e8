import {IconButton} from '../buttons/icon_button';
import {TextButton} from '../buttons/text_button';

export function ActionButton({icon, ...props}) {
  return icon ? (
    <IconButton icon={icon} {...props} />
  ) : (
    <TextButton {...props} />
  );
}
