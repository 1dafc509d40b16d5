import { useEffect, useRef, useState } from 'react';
import { SCENARIOS } from '../../scenarios/scenarioNames';
import { TEST_TOKENS } from '../../standIn/tokens';
import { PREVIEW_READY_EVENT, type PreviewHandle } from '../previewHandle';
import { BillingSection } from './BillingSection';
import { FaultSection } from './FaultSection';
import { WidgetSection } from './WidgetSection';

/** The app runs in a frame, so that its window has a phone's size. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.pathname + window.location.search);
  const [handle, setHandle] = useState<PreviewHandle>();
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    function readHandle() {
      setHandle(frameRef.current?.contentWindow?.rowlightPreview);
      setLaunchCount(count => count + 1);
      window.history.replaceState(null, '', '/');
    }
    window.addEventListener(PREVIEW_READY_EVENT, readHandle);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, readHandle);
  }, []);

  const launchApp = (url: string) => frameRef.current?.contentWindow?.location.assign(url);

  return (
    <main>
      <div className="phone">
        <iframe ref={frameRef} title="Rowlight" src={initialUrl} allow="clipboard-read; clipboard-write" />
      </div>
      <aside key={launchCount}>
        <h1>Rowlight preview</h1>
        <section>
          <h2>Start again as</h2>
          {SCENARIOS.map(scenario => (
            <button key={scenario} onClick={() => launchApp(`/?scenario=${scenario}`)}>
              {scenario}
            </button>
          ))}
          <button onClick={() => launchApp('/')}>restart, keeping data</button>
        </section>
        <section>
          <h2>Test tokens (click to copy)</h2>
          {Object.values(TEST_TOKENS).map(token => (
            <button key={token} className="token" onClick={() => navigator.clipboard.writeText(token)}>
              {token}
            </button>
          ))}
        </section>
        {handle && (
          <>
            <FaultSection handle={handle} />
            <BillingSection handle={handle} />
            <WidgetSection handle={handle} onOpenPath={launchApp} />
          </>
        )}
      </aside>
    </main>
  );
}
