import type { ReactElement } from 'react';

import { AccountControls } from './AccountControls';
import type { PreviewController } from './PreviewController';

interface Props {
  controller: PreviewController;
}

function Toggle({
  label,
  onChange,
}: {
  label: string;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <label>
      <input type="checkbox" onChange={event => onChange(event.target.checked)} /> {label}
    </label>
  );
}

export function DevPanel({ controller }: Props): ReactElement {
  return (
    <>
      <strong>Dev panel</strong>
      <button onClick={() => controller.loadSampleData()}>Load sample data</button>
      <button onClick={() => controller.restartApp()}>Restart the app</button>
      <button onClick={() => controller.resetToFreshInstall()}>Reset to a fresh install</button>
      <Toggle label="Go offline" onChange={isOn => controller.setOnline(!isOn)} />
      <Toggle
        label="Deny location"
        onChange={isOn => controller.setPermissionDenied('location', isOn)}
      />
      <Toggle
        label="Deny camera and photos"
        onChange={isOn => controller.setPermissionDenied('photos', isOn)}
      />
      <Toggle
        label="Fail storage writes"
        onChange={isOn => (controller.storage.failsOnWrite = isOn)}
      />
      <AccountControls controller={controller} />
    </>
  );
}
