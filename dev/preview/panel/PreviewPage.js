import { useRef, useState } from 'react';

import { DeviceSection } from './DeviceSection';
import { MailboxSection } from './MailboxSection';
import { OptionGroup } from './OptionGroup';
import { ProviderSection } from './ProviderSection';
import { SystemEventSection } from './SystemEventSection';
import { TestAccountSection } from './TestAccountSection';

const SCREEN_SIZE_LABELS = { regular: '390 × 844', small: '360 × 640' };

export const PreviewPage = () => {
  const frameRef = useRef(null);
  const [screenSize, setScreenSize] = useState('regular');

  const pressNotification = id =>
    frameRef.current.contentWindow.previewDevice.pressNotification(id);

  return (
    <main>
      <iframe
        ref={frameRef}
        className={`phone ${screenSize}`}
        title="Khayal"
        src="/app.html"
      />
      <aside aria-label="Preview controls">
        <header>
          <h1>Khayal preview</h1>
          <p>These controls are development tools and do not ship.</p>
        </header>
        <div className="column">
          <MailboxSection />
          <TestAccountSection />
          <SystemEventSection onNotificationPress={pressNotification} />
        </div>
        <div className="column">
          <DeviceSection>
            <OptionGroup
              label="Screen"
              optionLabels={SCREEN_SIZE_LABELS}
              selectedValues={[screenSize]}
              onSelect={setScreenSize}
            />
          </DeviceSection>
          <ProviderSection />
        </div>
      </aside>
    </main>
  );
};
