import {useRef, useState} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {compareShallow} from 'mobx';
import {useStore} from '../hooks/use_store';

/** Holds a form's values and errors, and asks before changes are discarded. */
export function useForm(initialValues) {
  const {dialogs} = useStore();
  const navigation = useNavigation();
  const [originalValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const canCloseRef = useRef(false);

  usePreventRemove(!compareShallow(values, originalValues), async ({data}) => {
    if (
      canCloseRef.current ||
      (await dialogs.askConfirmation('discardChanges'))
    ) {
      navigation.dispatch(data.action);
    }
  });

  function setValue(name, value) {
    setValues(previous => ({...previous, [name]: value}));
    setErrors(previous => ({...previous, [name]: undefined, form: undefined}));
  }

  return {
    values,
    errors,
    setValue,
    setErrors,
    /** Lets the screen close without a question, once its values are saved. */
    allowClosing() {
      canCloseRef.current = true;
    },
    getTextProps: name => ({
      value: values[name],
      error: errors[name],
      onChangeText: text => setValue(name, text),
    }),
    getSwitchProps: name => ({
      isOn: values[name],
      onChange: isOn => setValue(name, isOn),
    }),
  };
}
