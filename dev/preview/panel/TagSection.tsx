import { useStore } from 'zustand';

import { createFakeTag, type FakeTag } from '../../fakes/fakeTag';
import { ActionRow, PanelSection, SwitchRow } from './PanelControls';
import type { SectionProps } from './sectionProps';

export function TagSection({ services: { tagWriter } }: SectionProps) {
  const { hasHardware, lastTag } = useStore(tagWriter.state);
  const isScanning = useStore(tagWriter.session) !== null;

  const createTagAction = (overrides: Partial<FakeTag>) =>
    isScanning && (() => tagWriter.presentTag(createFakeTag(overrides)));

  return (
    <PanelSection title="NFC">
      <SwitchRow label="Device has NFC" isOn={hasHardware} onChange={tagWriter.setSupported} />
      <p className={isScanning ? 'row highlighted' : 'row'} role="status">
        {isScanning
          ? 'The phone is scanning. Choose what it finds:'
          : 'These apply while the app waits for a sticker.'}
      </p>
      <ActionRow
        actions={{
          'Blank sticker': createTagAction({}),
          'Previous sticker': lastTag !== null && createTagAction(lastTag),
          'Read-only': createTagAction({ isLocked: true }),
          'Too small': createTagAction({ capacityBytes: 16 }),
          'Moved away': isScanning && (() => tagWriter.endSession('connectionLost')),
          Timeout: isScanning && (() => tagWriter.endSession('cancelled')),
        }}
      />
      {lastTag?.url && (
        <div className="row">
          <div className="summary">
            <strong>{lastTag.isLocked ? 'Previous sticker (locked)' : 'Previous sticker'}</strong>
            <small>{lastTag.url}</small>
          </div>
          <a className="button" href={lastTag.url} target="_blank" rel="noreferrer">
            Read
          </a>
        </div>
      )}
    </PanelSection>
  );
}
