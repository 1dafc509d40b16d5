import { useRef } from 'react';
import { useStore } from 'zustand';
import { WidgetView } from '../../../src/components/widgets/WidgetView';
import { LINK_PREFIX } from '../../../src/domain/links';
import { darkTheme, lightTheme, ThemeContext } from '../../../src/theme/theme';
import type { PreviewHandle } from '../previewHandle';

const SIZES = ['small', 'medium'] as const;

interface WidgetSectionProps {
  handle: PreviewHandle;
  onOpenPath: (path: string) => void;
}

/** A home screen on which every widget that was ever published stays placed, at both sizes. */
export function WidgetSection({ handle, onOpenPath }: WidgetSectionProps) {
  const { widgetStore, backgroundScheduler } = handle.services;
  const widgetDocument = useStore(widgetStore.state, state => state.document);
  const placedIds = useRef(new Set<string>()).current;
  const theme = window.matchMedia('(prefers-color-scheme: dark)').matches ? darkTheme : lightTheme;
  if (!widgetDocument) {
    return null;
  }
  widgetDocument.widgets.forEach(({ id }) => placedIds.add(id));

  return (
    <section aria-label="Home screen">
      <h2>Home screen, from the published document</h2>
      <button onClick={backgroundScheduler.runTask}>run background refresh</button>
      <div className="home-screen">
        {placedIds.size === 0 && <p>No widget yet. In the app, open Home’s menu and choose Widgets.</p>}
        <ThemeContext value={theme}>
          {[...placedIds].flatMap(placedId => {
            const snapshot =
              widgetDocument.widgets.find(({ id }) => id === placedId) ?? widgetDocument.fallback;
            return SIZES.map(size => (
              <button
                key={placedId + size}
                className={`widget ${size}`}
                onClick={() => onOpenPath(snapshot.url.replace(LINK_PREFIX, '/'))}
              >
                <WidgetView snapshot={snapshot} size={size} />
              </button>
            ));
          })}
        </ThemeContext>
      </div>
    </section>
  );
}
