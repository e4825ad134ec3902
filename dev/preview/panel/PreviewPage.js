import { useCallback, useRef, useState } from 'react';
import { colors } from '../../../styles/colors.js';
import { ControlPanel } from './ControlPanel.js';
import { SelectField } from './fields.js';
import { usePolledValue } from './usePolledValue.js';
import './previewPage.css';

const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

/** A phone frame with the app in it, beside the panel that controls that phone. */
export function PreviewPage() {
  const phoneId = Number(new URLSearchParams(window.location.search).get('phone')) || 1;
  const frameRef = useRef(null);
  const [screenSize, setScreenSize] = useState('regular');
  const simulator = usePolledValue(useCallback(() => frameRef.current.contentWindow.simulator, []));

  return (
    <div className="preview" style={COLOR_VARIABLES}>
      <iframe
        className={screenSize}
        ref={frameRef}
        src={`?phone=${phoneId}`}
        title="Phone"
        {...SCREEN_SIZES[screenSize]}
      />
      <aside>
        <header>
          <h1>Phone {phoneId}</h1>
          <a href={`?phone=${phoneId + 1}`} rel="noreferrer" target="_blank">
            Open another phone
          </a>
          <button onClick={() => frameRef.current.contentWindow.location.reload()}>
            Restart the app
          </button>
          <SelectField
            label="Screen"
            onChange={setScreenSize}
            options={{ regular: '390 × 844', small: '320 × 568' }}
            value={screenSize}
          />
        </header>
        {simulator && <ControlPanel simulator={simulator} />}
      </aside>
    </div>
  );
}
