import { DeviceEventEmitter, TextInput } from 'react-native';
import { createKeyPressService } from '../../src/services/phone/KeyPressService.js';

// The `eventKeyAction` values that React Native's ReactAndroidHWInputDeviceHelper emits.
const ACTION_DOWN = 0;
const ACTION_UP = 1;
const NO_ACTION = -1;

const emitKeyEvent = (eventType, eventKeyAction) =>
  DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction });

function pressKey(eventType) {
  emitKeyEvent(eventType, ACTION_DOWN);
  emitKeyEvent(eventType, ACTION_UP);
}

let presses;
let unsubscribe;

beforeEach(() => {
  presses = [];
  unsubscribe = createKeyPressService().subscribe((press) => presses.push(press));
});

afterEach(() => unsubscribe());

test('each arrow is reported once, under its DOM key name', () => {
  ['left', 'right', 'up', 'down'].forEach(pressKey);
  expect(presses.map((press) => press.key)).toEqual([
    'ArrowLeft',
    'ArrowRight',
    'ArrowUp',
    'ArrowDown',
  ]);
});

test('a held key is reported as a repeat, also when it moves the focus', () => {
  emitKeyEvent('right', ACTION_DOWN);
  emitKeyEvent('focus', NO_ACTION);
  emitKeyEvent('right', ACTION_DOWN);
  expect(presses.map((press) => press.isRepeat)).toEqual([false, true]);
});

test('a second press of a released key is not a repeat', () => {
  pressKey('right');
  pressKey('right');
  expect(presses.map((press) => press.isRepeat)).toEqual([false, false]);
});

test('arrows are not reported while a text input has the focus', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({});
  pressKey('left');
  expect(presses).toEqual([]);
});

test('nothing is reported after unsubscribing', () => {
  unsubscribe();
  pressKey('left');
  expect(presses).toEqual([]);
});
