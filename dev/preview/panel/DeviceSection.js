import { useEffect, useState } from 'react';

import { getControls, subscribeToControls, updateControls } from '../controls';
import { OptionGroup } from './OptionGroup';

const NETWORK_LABELS = { online: 'Online', offline: 'Offline' };

const PERMISSION_LABELS = {
  camera: 'Camera',
  microphone: 'Microphone',
  photoLibrary: 'Photos',
  notifications: 'Notifications',
};

const BILLING_OUTCOME_LABELS = {
  success: 'Succeeds',
  cancel: 'Is cancelled',
  refusal: 'Is refused',
};

export const DeviceSection = ({ children }) => {
  const [controls, setControls] = useState(getControls);
  const { isOffline, deniedPermissions, billingOutcome } = controls;

  useEffect(() => subscribeToControls(() => setControls(getControls())), []);

  const togglePermission = name =>
    updateControls({
      deniedPermissions: deniedPermissions.includes(name)
        ? deniedPermissions.filter(deniedName => deniedName !== name)
        : [...deniedPermissions, name],
    });

  return (
    <section>
      <h2>Device</h2>
      {children}
      <OptionGroup
        label="Network"
        optionLabels={NETWORK_LABELS}
        selectedValues={[isOffline ? 'offline' : 'online']}
        onSelect={value => updateControls({ isOffline: value === 'offline' })}
      />
      <OptionGroup
        label="Denied permissions"
        optionLabels={PERMISSION_LABELS}
        selectedValues={deniedPermissions}
        onSelect={togglePermission}
      />
      <OptionGroup
        label="A purchase"
        optionLabels={BILLING_OUTCOME_LABELS}
        selectedValues={[billingOutcome]}
        onSelect={value => updateControls({ billingOutcome: value })}
      />
    </section>
  );
};
