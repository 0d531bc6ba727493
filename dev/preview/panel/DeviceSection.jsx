import { applyDeviceState, readDeviceState } from '../services/deviceState';
import PanelSection from './PanelSection';
import { sendToBackground } from './sendToBackground';

/** options maps each button's label to its value. */
const OptionGroup = ({ label, options, value, onSelect }) => (
  <div className="option-group" role="group" aria-label={label}>
    <span>{label}</span>
    <div className="segments">
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button
          key={optionLabel}
          aria-pressed={optionValue === value}
          onClick={() => onSelect(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  </div>
);

const DeviceSection = ({ services, deviceState, onChange }) => {
  const getGroupProps = key => ({
    value: deviceState[key],
    async onSelect(value) {
      const currentState = await readDeviceState(services);
      applyDeviceState(services, { ...currentState, [key]: value });
      onChange();
      // On a phone these change outside the app, which reads them on return.
      await sendToBackground(services, 0);
    },
  });

  return (
    <PanelSection
      title="Device"
      accessory={
        <div className="button-row">
          <button onClick={() => services.backHandler.emitPress()}>
            Android back button
          </button>
        </div>
      }
    >
      <OptionGroup
        label="Store"
        options={{
          Succeed: 'succeed',
          Lapse: 'lapse',
          Delay: 'delay',
          Fail: 'fail',
          Refuse: 'refuse',
        }}
        {...getGroupProps('billingMode')}
      />
      <OptionGroup
        label="Notifications"
        options={{
          Allowed: 'granted',
          Denied: 'denied',
          'Not asked': 'undetermined',
        }}
        {...getGroupProps('notificationPermission')}
      />
      <OptionGroup
        label="Photos"
        options={{
          Allowed: 'picked',
          Denied: 'denied',
          'No camera': 'unavailable',
          Fail: 'failed',
        }}
        {...getGroupProps('imagePickerStatus')}
      />
      <OptionGroup
        label="Biometrics"
        options={{
          'Face ID': 'FaceID',
          'Touch ID': 'TouchID',
          Android: 'Biometrics',
          None: null,
        }}
        {...getGroupProps('biometryType')}
      />
      <OptionGroup
        label="Unlock result"
        options={{ Success: 'success', Cancel: 'cancel', Error: 'error' }}
        {...getGroupProps('biometricResult')}
      />
      <OptionGroup
        label="Passcode"
        options={{ Set: true, 'Not set': false }}
        {...getGroupProps('isDeviceSecure')}
      />
    </PanelSection>
  );
};

export default DeviceSection;
