import {LabeledSwitch} from '../forms/labeled_switch';
import {Cell} from './cell';

export function SwitchCell({title, isOn, onChange}) {
  return (
    <Cell title={title}>
      <LabeledSwitch label={title} isOn={isOn} onChange={onChange} />
    </Cell>
  );
}
