import { useEffect, useState } from 'react';
import { offsetPosition } from '../../../geo/distance.js';
import { getAreaPosition, loadCatalogMaps } from '../../venueMaps.js';
import { PROXY_URL } from '../controlClient.js';
import { RangeField, Section, TextForm } from './fields.js';

const DEFAULT_ACCURACY_M = 10;
const STEP_M = 20;
const STEP_OFFSETS = {
  West: { eastM: -STEP_M, northM: 0 },
  North: { eastM: 0, northM: STEP_M },
  South: { eastM: 0, northM: -STEP_M },
  East: { eastM: STEP_M, northM: 0 },
};
const COORDINATES_PATTERN = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

function AreaSelect({ onSelect }) {
  const [venueMaps, setVenueMaps] = useState([]);

  useEffect(() => {
    loadCatalogMaps(PROXY_URL).then(setVenueMaps);
  }, []);

  function handleChange(event) {
    const [mapId, areaId] = event.target.value.split('/');
    const venueMap = venueMaps.find(({ id }) => id === mapId);
    const area = venueMap.areas.find(({ id }) => id === areaId);
    onSelect(getAreaPosition(venueMap, area));
  }

  return (
    <label>
      Go to
      <select onChange={handleChange} value="">
        <option value="">A named area</option>
        {venueMaps.map((venueMap) => (
          <optgroup key={venueMap.id} label={venueMap.name}>
            {venueMap.areas.map((area) => (
              <option key={area.id} value={`${venueMap.id}/${area.id}`}>
                {area.name}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </label>
  );
}

export function PositionSection({ position, onChange }) {
  const coordinates = position ? `${position.lat.toFixed(7)}, ${position.lon.toFixed(7)}` : '';

  // No floor is passed on, because a phone's location adapter reports none.
  function moveTo({ lat, lon }) {
    onChange({ lat, lon, accuracyM: position?.accuracyM ?? DEFAULT_ACCURACY_M });
  }

  function moveToCoordinates(text) {
    const [lat, lon] = text.split(',').map(Number);
    moveTo({ lat, lon });
  }

  return (
    <Section title="Position">
      <TextForm
        defaultValue={coordinates}
        key={coordinates}
        label="Latitude, longitude"
        onSubmit={moveToCoordinates}
        pattern={COORDINATES_PATTERN}
        submitLabel="Set"
      />
      <AreaSelect onSelect={moveTo} />
      {position ? (
        <>
          <div className="row">
            {Object.entries(STEP_OFFSETS).map(([direction, offset]) => (
              <button key={direction} onClick={() => moveTo(offsetPosition(position, offset))}>
                {direction}
              </button>
            ))}
          </div>
          <RangeField
            label={`Accuracy: ${position.accuracyM} m`}
            max={150}
            min={5}
            onChange={(accuracyM) => onChange({ ...position, accuracyM })}
            step={5}
            value={position.accuracyM}
          />
          <button onClick={() => onChange(null)}>Lose the GPS signal</button>
        </>
      ) : (
        <p>There is no GPS signal. Set a position to restore it.</p>
      )}
    </Section>
  );
}
