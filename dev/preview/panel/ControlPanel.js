import { useState } from 'react';
import { RangeField, Section, SelectField } from './fields.js';
import { PermissionSection } from './PermissionSection.js';
import { PositionSection } from './PositionSection.js';
import { SignInSection } from './SignInSection.js';
import { SystemSection } from './SystemSection.js';

const NETWORK_OPTIONS = {
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  stalled: 'Connected, traffic lost',
  none: 'Offline',
};

export function ControlPanel({ simulator }) {
  const [conditions, setConditions] = useState(simulator.getConditions);

  function changeConditions(changes) {
    simulator.setConditions(changes);
    setConditions(simulator.getConditions());
  }

  return (
    <div className="sections">
      <SignInSection simulator={simulator} />
      <PositionSection
        onChange={(position) => changeConditions({ position })}
        position={conditions.position}
      />
      <PermissionSection
        isCameraAllowed={conditions.isCameraAllowed}
        onChangeCamera={(isCameraAllowed) => changeConditions({ isCameraAllowed })}
        simulator={simulator}
      />
      <Section title="Network and barometer">
        <SelectField
          label="Network"
          onChange={(network) => changeConditions({ network })}
          options={NETWORK_OPTIONS}
          value={conditions.network}
        />
        <RangeField
          label={`Pressure: ${conditions.pressureHpa.toFixed(1)} hPa`}
          max={1015}
          min={1011}
          onChange={(pressureHpa) => changeConditions({ pressureHpa })}
          step={0.5}
          value={conditions.pressureHpa}
        />
        <p>A drop of 0.5 hPa is one floor up.</p>
      </Section>
      <SystemSection device={simulator.device} />
    </div>
  );
}
