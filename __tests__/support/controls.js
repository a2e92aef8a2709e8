// What a user does on the native screens.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {app} from './app';
import {device} from './device';

/** Finds an enabled button. An empty state can repeat the header's button. */
export async function findButton(name) {
  return (await screen.findAllByRole('button', {name, disabled: false}))[0];
}

export async function pressButton(...names) {
  for (const name of names) {
    fireEvent.press(await findButton(name));
  }
}

/** Presses the native header's back button. */
export function closeScreen() {
  act(() => app.services.navigator.containerRef.goBack());
}

export function getScreenName() {
  return app.services.navigator.containerRef.current?.getCurrentRoute()?.name;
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
  const {data, onDragEnd} = screen.UNSAFE_getByProps({
    customHandle: true,
  }).props;
  act(() =>
    onDragEnd({key: data.find(row => row.title === title).id, toIndex}),
  );
}

/** Presses the button that a swipe reveals; the gesture needs native layout. */
export function swipeToDelete(title) {
  const button = screen.UNSAFE_getByProps({'aria-label': `Delete ${title}`});
  act(() => button.props.onPress());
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
