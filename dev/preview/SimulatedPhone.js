import { useEffect, useState } from 'react';
import { App } from '../../App.js';
import { startSimulator } from './simulator.js';
import './simulatedPhone.css';

/** The app on fake adapters. The panel and the end-to-end tests drive `window.simulator`. */
export function SimulatedPhone() {
  const [simulator, setSimulator] = useState(window.simulator);

  useEffect(() => {
    if (!window.simulator) {
      startSimulator().then((startedSimulator) => {
        window.simulator = startedSimulator;
        setSimulator(startedSimulator);
      });
    }
  }, []);

  return simulator ? <App services={simulator.services} /> : null;
}
