import { useRef } from 'react';
import { getRequestedScenario } from '../scenarios';
import ClockSection from './ClockSection';
import DeviceSection from './DeviceSection';
import NotificationSection from './NotificationSection';
import ScenarioSection from './ScenarioSection';
import { usePhoneState } from './usePhoneState';
import WidgetSection from './WidgetSection';

const PreviewPage = () => {
  const iframeRef = useRef(null);
  const { phoneState, refreshPhoneState } = usePhoneState(iframeRef);
  const scenario = getRequestedScenario();

  const handleRelaunch = () =>
    iframeRef.current.contentWindow.location.reload();
  const handleReset = () =>
    iframeRef.current.contentWindow.preview.resetScenario();

  return (
    <main className="preview">
      <iframe
        ref={iframeRef}
        className="phone"
        title="AppealBinder app"
        src={`?scenario=${scenario.id}&systemBars`}
      />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>AppealBinder preview</h1>
          <p>The real app, with stand-ins for the phone and the store.</p>
        </header>
        <ScenarioSection
          selectedId={scenario.id}
          onRelaunch={handleRelaunch}
          onReset={handleReset}
        />
        {phoneState && (
          <>
            <DeviceSection {...phoneState} onChange={refreshPhoneState} />
            <ClockSection {...phoneState} />
            <WidgetSection {...phoneState} />
            <NotificationSection {...phoneState} />
          </>
        )}
      </aside>
    </main>
  );
};

export default PreviewPage;
