// What a user does on the native screens.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import {device} from './device';

export function findButton(name) {
  return screen.findByRole('button', {name, disabled: false});
}

export async function pressButton(...names) {
  for (const name of names) {
    fireEvent.press(await findButton(name));
  }
}

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, isOn) {
  fireEvent(await screen.findByRole('switch', {name}), 'valueChange', isOn);
}

/** Chooses `title` in the native menu that the button `name` opens. */
export async function chooseMenuItem(name, title) {
  await waitFor(() => {
    let menu = screen.getByRole('button', {name});
    while (menu.type !== 'MenuView') {
      menu = menu.parent;
    }
    const {id} = menu.props.actions.find(action => action.title === title);
    fireEvent(menu, 'pressAction', {nativeEvent: {event: id}});
  });
}

/** Ends a drag as the library does; the gesture itself needs native layout. */
export function dragRow(title, toIndex) {
  const {data, onDragEnd} = screen.UNSAFE_getByType(Sortable.Grid).props;
  onDragEnd({key: data.find(row => row.title === title).id, toIndex});
}

/** Waits for a system alert, presses its button `label`, and returns the alert. */
export async function answerAlert(label) {
  await waitFor(() => expect(device.alerts).not.toHaveLength(0));
  const alert = device.alerts.shift();
  alert.buttons.find(button => button.text === label).onPress();
  return alert;
}

export function waitForToast(text) {
  return waitFor(() =>
    expect(device.toasts).toContainEqual(expect.stringContaining(text)),
  );
}
