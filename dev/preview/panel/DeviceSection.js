import { useEffect, useState } from 'react';

import { getControls, subscribeToControls, updateControls } from '../controls';
import { OptionGroup } from './OptionGroup';

const FONT_SCALE_LABELS = { '1.0': '100%', 1.3: '130%', '2.0': '200%' };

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
  const { fontScale, isOffline, deniedPermissions, billingOutcome } = controls;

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
        label="Text size"
        optionLabels={FONT_SCALE_LABELS}
        selectedValues={[fontScale.toFixed(1)]}
        onSelect={value => updateControls({ fontScale: Number(value) })}
      />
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
