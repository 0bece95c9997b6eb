import './preview.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { ControlPanel } from './panel/ControlPanel';
import { ChoiceRow, PanelSection } from './panel/PanelControls';
import { ScenarioSection } from './panel/ScenarioSection';
import { DEVICE_READY_MESSAGE, type PreviewDevice } from './previewWindow';

const SCREEN_SIZES = { standard: { width: 390, height: 844 }, small: { width: 375, height: 667 } };
const FRAME_MARGIN_PX = 72;

const queryClient = new QueryClient();
const initialPhoneUrl = location.href;

/** The phone's frame and the control panel. The iframe keeps the app's modals inside the frame. */
export function PreviewPage() {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<PreviewDevice>();
  const [size, setSize] = useState<keyof typeof SCREEN_SIZES>('standard');
  const [colorScheme, setColorScheme] = useState<'dark' | 'light'>(
    useColorScheme() === 'dark' ? 'dark' : 'light',
  );

  const { width, height } = SCREEN_SIZES[size];
  const scale = Math.min(1, (useWindowDimensions().height - FRAME_MARGIN_PX) / height);

  useEffect(() => {
    // The phone applies the scenario of the URL. Without the query, a reload keeps the state.
    history.replaceState(null, '', '/');

    function handleMessage({ data }: MessageEvent) {
      if (data === DEVICE_READY_MESSAGE) setDevice(phoneRef.current?.contentWindow?.previewDevice);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function restartApp() {
    setDevice(undefined);
    phoneRef.current?.contentWindow?.location.replace('/');
  }

  return (
    <main className="preview">
      <div
        className={`phone-frame ${size}`}
        style={{ width: width * scale, height: height * scale }}
      >
        <iframe
          ref={phoneRef}
          title="iPhone"
          src={initialPhoneUrl}
          style={{ width, height, colorScheme, transform: `scale(${scale})` }}
        />
      </div>
      <aside className="panel" aria-label="Control panel">
        <header>
          <h1>Dingdot preview</h1>
          <p>The real app and backend, with stand-ins for iCloud, the App Store, NFC and push.</p>
        </header>
        <ScenarioSection />
        <QueryClientProvider client={queryClient}>
          {device && (
            <ControlPanel device={device} onRestart={restartApp}>
              <PanelSection title="Display">
                <ChoiceRow
                  label="Appearance"
                  options={{ dark: 'Dark', light: 'Light' }}
                  value={colorScheme}
                  onChange={setColorScheme}
                />
                <ChoiceRow
                  label="Screen"
                  options={{ standard: '390 × 844', small: '375 × 667' }}
                  value={size}
                  onChange={setSize}
                />
              </PanelSection>
            </ControlPanel>
          )}
        </QueryClientProvider>
      </aside>
    </main>
  );
}
