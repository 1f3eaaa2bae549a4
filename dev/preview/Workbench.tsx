import {type ReactNode, useSyncExternalStore} from 'react';

import {observeDevice, updateDeviceState} from '../standIns/device';
import {DEFAULT_DEVICE_STATE, type DeviceState} from '../standIns/deviceState';

type Controls = {
  [Key in keyof DeviceState]: {label: string; options: Record<string, DeviceState[Key]>};
};

const CONTROLS: Controls = {
  position: {
    label: 'Location',
    options: {
      'Jamsil, Seoul': DEFAULT_DEVICE_STATE.position,
      'Seoul City Hall': {lat: 37.5663, lng: 126.9779},
      'Seomyeon, Busan': {lat: 35.1578, lng: 129.0592},
      'Bonghwa County': {lat: 36.8931, lng: 128.7325},
      Fukuoka: {lat: 33.5902, lng: 130.4017},
    },
  },
  permission: {
    label: 'Permission',
    options: {
      'Not asked yet': 'undecided',
      Granted: 'granted',
      Denied: 'denied',
      Blocked: 'blocked',
    },
  },
  positionFix: {
    label: 'Position fix',
    options: {
      Precise: 'precise',
      'Approximate only': 'approximate',
      'Services off': 'disabled',
      Timeout: 'timeout',
    },
  },
  isOnline: {label: 'Network', options: {Online: true, Offline: false}},
  server: {
    label: 'Server',
    options: {Normal: 'normal', Slow: 'slow', 'Error 500': 'error', Unresponsive: 'unresponsive'},
  },
  language: {label: 'Language', options: {한국어: 'ko', English: 'en'}},
  colorScheme: {label: 'Theme', options: {Light: 'light', Dark: 'dark'}},
  fontScale: {label: 'Font scale', options: {'100%': 1, '130%': 1.3}},
};

function DeviceControl({name}: {name: keyof DeviceState}): ReactNode {
  const {subscribe, getValue} = observeDevice(state => JSON.stringify(state[name]));
  const selectedValue = useSyncExternalStore(subscribe, getValue);
  return (
    <label>
      {CONTROLS[name].label}
      <select
        value={selectedValue}
        onChange={event => updateDeviceState({[name]: JSON.parse(event.target.value)})}>
        {Object.entries(CONTROLS[name].options).map(([label, value]) => (
          <option key={label} value={JSON.stringify(value)}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
export function Workbench(): ReactNode {
  return (
    <main className="workbench">
      <iframe className="phone" title="동네예정" src={location.href} />
      <form className="controls">
        <h1>동네예정</h1>
        <p>
          {process.env.DATA_SET === 'real'
            ? 'Records imported from the data directory.'
            : 'Sample set: every project, line and complex is fictional.'}
        </p>
        {Object.keys(CONTROLS).map(name => (
          <DeviceControl key={name} name={name as keyof DeviceState} />
        ))}
      </form>
    </main>
  );
}
