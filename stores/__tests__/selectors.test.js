import { isSessionActive, selectActiveMapId } from '../selectors.js';

describe('selectActiveMapId', () => {
  const positions = { ada: { mapId: 'town' }, ben: { mapId: 'piste' }, cleo: { mapId: 'piste' } };

  test('prefers the map of the group', () => {
    expect(selectActiveMapId({ map: { id: 'expo' } }, positions)).toBe('expo');
  });

  test('falls back to the map that most friends use', () => {
    expect(selectActiveMapId({ map: null }, positions)).toBe('piste');
  });

  test.each([undefined, { ada: { mapId: null } }])(
    'is null for the positions %j',
    (groupPositions) => {
      expect(selectActiveMapId({ map: null }, groupPositions)).toBeNull();
    },
  );
});

test.each([
  [{ state: 'active', endsAt: null }, true],
  [{ state: 'active', endsAt: '2027-06-12T16:00:01Z' }, true],
  [{ state: 'active', endsAt: '2027-06-12T16:00:00Z' }, false],
  [{ state: 'stopped', endsAt: null }, false],
  [null, false],
])('at 16:00, isSessionActive(%j) is %s', (session, expected) => {
  expect(isSessionActive(session, Date.parse('2027-06-12T16:00:00Z'))).toBe(expected);
});

test('a friend’s mapId that names an inherited object property is not selected', () => {
  expect(selectActiveMapId({ map: null }, { ben: { mapId: 'constructor' } })).toBeNull();
});
