import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import 'react-native-gesture-handler/jestSetup';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand/vanilla';
import ChartView from '../../src/components/chart/ChartView.js';
import { CHART_FONTS } from '../../src/components/chart/chartFonts.js';
import { Wiring } from '../../src/stores/hooks.js';
import { createTranslator } from '../../src/utils/translator.js';
import { openTestBook } from '../fakes/book.js';
import { AABA_IN_F, EVERY_SIGN, createLongSong } from '../fakes/charts.js';

async function renderChart(props) {
  const { services, stores } = await openTestBook();
  stores.player = createStore(() => ({ ownerId: null, bar: null, beat: 0 }));
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createTranslator()}>
        <Wiring value={{ services, stores }}>
          <ChartView song={AABA_IN_F} ownerId="song-id" {...props} />
        </Wiring>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
  fireEvent(screen.getByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 664 } },
  });
  return stores;
}

const getNativeProps = (type) => screen.UNSAFE_getAllByType(type).map((view) => view.props);

function getBarCenter(barNumber) {
  const { left, top, width, height } = screen.getByTestId(`bar-${barNumber}`).props.style;
  return { x: left + width / 2, y: top + height / 2 };
}

function dragAcrossBars(firstBar, lastBar, finalState) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('loop-drag'), [
      { state: State.BEGAN, ...getBarCenter(firstBar) },
      { state: State.ACTIVE, ...getBarCenter(firstBar) },
      { state: State.ACTIVE, ...getBarCenter(lastBar) },
      { state: finalState, ...getBarCenter(lastBar) },
    ])
  );
}

test('native text views name only the bundled fonts', async () => {
  await renderChart({ song: EVERY_SIGN });
  const families = getNativeProps('RNSVGText').map((props) => props.font.fontFamily);
  expect(new Set(families)).toEqual(new Set(Object.keys(CHART_FONTS)));
});

test('each native text view gets a matrix that scales it down', async () => {
  await renderChart({ song: EVERY_SIGN });
  for (const { matrix } of getNativeProps('RNSVGText')) {
    const [scaleX, , , scaleY] = matrix;
    expect(Math.min(scaleX, scaleY)).toBeGreaterThan(0);
    expect(Math.max(scaleX, scaleY)).toBeLessThan(1);
  }
});

test('a 1,000-measure chart mounts only the rows near the viewport', async () => {
  await renderChart({ song: createLongSong(1000) });
  expect(getNativeProps('RNSVGText').length).toBeLessThan(100);
});

test('moving the highlight renders no text view again', async () => {
  const { player } = await renderChart();
  const playMeasure = (measure) =>
    act(() => player.setState({ ownerId: 'song-id', bar: { measure, beats: 4 } }));
  playMeasure(0);
  const propsBefore = new Set(getNativeProps('RNSVGText'));
  playMeasure(12);
  expect(getNativeProps('RNSVGText').filter((props) => !propsBefore.has(props))).toHaveLength(0);
});

test('a drag across bars reports them as a loop', async () => {
  const onLoop = jest.fn();
  await renderChart({ onLoop });
  await dragAcrossBars(5, 8, State.END);
  expect(onLoop.mock.calls).toEqual([[{ startMeasure: 4, endMeasure: 7 }]]);
});

test('a drag that the system cancels sets no loop', async () => {
  const onLoop = jest.fn();
  await renderChart({ onLoop });
  await dragAcrossBars(5, 8, State.CANCELLED);
  expect(onLoop).not.toHaveBeenCalled();
});
