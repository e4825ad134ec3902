import { screen } from '@testing-library/react-native';
import {
  openGroupMap,
  performGesture,
  pressMapPoint,
  queryButton,
  settleMap,
} from '../../../testing/groupMap.js';
import {
  enterText,
  finishTransitions,
  pressButton,
  pressControl,
} from '../../../testing/renderApp.js';

const FIELD_LABEL = 'Label (optional)';

function listSavedPoints(server) {
  return server.listRequests('meeting:set').map((request) => request.body);
}

async function openEditorOnStage() {
  const context = await openGroupMap();
  await pressButton('Set meeting point');
  await pressControl('radio', 'Stage');
  return context;
}

test('Save is disabled until a place is chosen', async () => {
  await openGroupMap();

  await pressButton('Set meeting point');

  expect(queryButton('Save')).toBeDisabled();
});

test('a long press drops a pin at that image point', async () => {
  const { server } = await openGroupMap();

  await pressMapPoint('map-long-press', 420, 380);
  await pressButton('Save');

  expect(listSavedPoints(server)).toMatchObject([
    {
      mapId: 'larkfield',
      mapVersion: 1,
      floorId: 'floor-0',
      areaId: null,
      x: expect.closeTo(420),
      y: expect.closeTo(380),
    },
  ]);
});

test('a pin can be dropped without a gesture, at the centre of the view', async () => {
  const { server } = await openGroupMap();
  await pressButton('Set meeting point');

  await pressControl('radio', 'Drop a pin');
  await pressButton('Save');

  expect(listSavedPoints(server)).toMatchObject([
    { x: expect.closeTo(500), y: expect.closeTo(500) },
  ]);
});

test('a tap on a named area selects it', async () => {
  await openGroupMap();
  await pressButton('Set meeting point');

  await pressMapPoint('map-tap', 650, 650);

  expect(screen.getByRole('radio', { name: 'Bar' })).toBeChecked();
});

test('the saved point is drawn with its label', async () => {
  await openEditorOnStage();

  await enterText(FIELD_LABEL, 'Front left');
  await pressButton('Save');
  await settleMap();

  expect(queryButton('Meeting point: Front left')).toBeOnTheScreen();
});

test('a label of 40 emoji can be saved', async () => {
  await openEditorOnStage();

  await enterText(FIELD_LABEL, '🎪'.repeat(40));

  expect(queryButton('Save')).toBeEnabled();
});

test('a label of 41 characters cannot be saved', async () => {
  await openEditorOnStage();

  await enterText(FIELD_LABEL, 'x'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(queryButton('Save')).toBeDisabled();
});

test('a failed save says so and keeps the draft', async () => {
  const { server } = await openEditorOnStage();
  await enterText(FIELD_LABEL, 'Front left');
  server.failNextRequest('meeting:set', { code: 'internal_error' });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Front left');
  expect(screen.getByRole('radio', { name: 'Stage' })).toBeChecked();
});

test('a second tap on Save sends nothing more', async () => {
  const { server } = await openEditorOnStage();
  server.holdNextResponse('meeting:set');

  await pressButton('Save');
  await pressButton('Save');

  expect(listSavedPoints(server)).toHaveLength(1);
});

test('Clear removes the meeting point', async () => {
  await openEditorOnStage();
  await pressButton('Save');
  await pressButton('Set meeting point');

  await pressButton('Clear');

  expect(screen.queryByText('Stage', { includeHiddenElements: true })).toBeNull();
});

test('closing the editor asks before it discards a typed label', async () => {
  await openEditorOnStage();
  await enterText(FIELD_LABEL, 'Front left');

  await pressButton('Close');
  await pressButton('Keep editing');
  await finishTransitions();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Front left');
});

test('a downward swipe closes the editor', async () => {
  await openEditorOnStage();

  await performGesture('panel-swipe', [{ translationY: 90 }]);

  expect(screen.queryByTestId('meeting-point-editor')).toBeNull();
});
