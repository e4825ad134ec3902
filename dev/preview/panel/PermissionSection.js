import { useEffect, useState } from 'react';
import { CheckboxField, Section, SelectField } from './fields.js';

const STATUS_OPTIONS = { undetermined: 'Grant when asked', granted: 'Granted', denied: 'Denied' };

export function PermissionSection({ simulator, isCameraAllowed, onChangeCamera }) {
  const { device, changePermissions } = simulator;
  const [permissions, setPermissions] = useState(null);

  useEffect(() => {
    device.location.getPermissions().then(setPermissions);
    return device.location.subscribePermissions(setPermissions);
  }, [device]);

  if (!permissions) {
    return null;
  }

  return (
    <Section title="Permissions">
      <SelectField
        label="While in use"
        onChange={(foreground) => changePermissions({ foreground })}
        options={STATUS_OPTIONS}
        value={permissions.foreground}
      />
      <SelectField
        label="Background"
        onChange={(background) =>
          changePermissions({ background, canAskBackground: background === 'undetermined' })
        }
        options={STATUS_OPTIONS}
        value={permissions.background}
      />
      <CheckboxField
        isChecked={permissions.isPrecise}
        label="Precise location"
        onChange={(isPrecise) => changePermissions({ isPrecise })}
      />
      <CheckboxField
        isChecked={permissions.areServicesEnabled}
        label="Location services"
        onChange={(areServicesEnabled) => changePermissions({ areServicesEnabled })}
      />
      <CheckboxField isChecked={isCameraAllowed} label="Camera" onChange={onChangeCamera} />
    </Section>
  );
}
