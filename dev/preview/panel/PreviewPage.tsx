import { useEffect, useRef, useState, type ReactElement } from 'react';
import { CONSOLE_ORIGIN } from '../../stack/addresses';
import {
  APP_STARTED_EVENT,
  getAppPath,
  type PreviewControls,
} from '../app/previewControls';
import logoUrl from '../favicon.svg';
import type { PanelSection } from './panelSection';
import { PreviewContext } from './previewContext';

const SECTIONS = Object.values(
  import.meta.glob<PanelSection>('./sections/*.tsx', {
    eager: true,
    import: 'section',
  }),
).toSorted((first, second) => first.order - second.order);

/** The inbox ends the first column, so that a new email moves no control. */
const SECOND_COLUMN_ORDER = 30;
const COLUMNS = [
  SECTIONS.filter(({ order }) => order < SECOND_COLUMN_ORDER),
  SECTIONS.filter(({ order }) => order >= SECOND_COLUMN_ORDER),
];

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    function connectToApp(): void {
      setControls(frameRef.current?.contentWindow?.previewControls);
    }
    window.addEventListener(APP_STARTED_EVENT, connectToApp);
    return () => window.removeEventListener(APP_STARTED_EVENT, connectToApp);
  }, []);

  function restartApp(email?: string): void {
    frameRef.current?.contentWindow?.location.replace(getAppPath(email));
  }

  return (
    <main className="page">
      <div className="phone">
        <iframe ref={frameRef} title="Corsia app" src={getAppPath()} />
      </div>
      <div className="panel">
        <header className="panel-header">
          <img src={logoUrl} alt="" width={44} height={44} />
          <div>
            <h1>Corsia preview</h1>
            <p className="hint">
              The phone app, running on the local Firebase emulators
            </p>
          </div>
          <a
            className="button"
            href={CONSOLE_ORIGIN}
            target="_blank"
            rel="noreferrer"
          >
            Operations console
          </a>
        </header>
        {controls ? (
          <PreviewContext value={{ controls, restartApp }}>
            <div className="sections">
              {COLUMNS.map((sections, columnIndex) => (
                <div key={columnIndex}>
                  {sections.map(({ title, Content }) => (
                    <section key={title} aria-label={title}>
                      <h2>{title}</h2>
                      <Content />
                    </section>
                  ))}
                </div>
              ))}
            </div>
          </PreviewContext>
        ) : (
          <p className="hint">Starting the app…</p>
        )}
      </div>
    </main>
  );
}
