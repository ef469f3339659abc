import { CLASSES_AHEAD, type DownloadOption } from '@lectern/offline/downloads';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Card, Divider, IconTile, ListRow, plural, Sheet, SwitchRow, Text } from '@/ui';
import { describeBackground } from './words';

/** A row that sums up the three switches, and opens them in a sheet. */
export const DownloadSettings = observer(function DownloadSettings(): ReactElement {
  const { downloads } = useEngine();
  const [open, setOpen] = useState(false);
  const summary = [
    downloads.isOn('mobileData') ? 'Wi-Fi and mobile data' : 'Wi-Fi only',
    downloads.isOn('keepAhead') && `Keeps the next ${CLASSES_AHEAD}`,
    downloads.isOn('removeWatched') && 'Removes watched',
  ];
  return (
    <>
      <ListRow
        chevron
        title="Download settings"
        caption={summary.filter(Boolean).join(' · ')}
        leading={<IconTile icon="options-outline" />}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Download settings" onClose={() => setOpen(false)}>
        <Switches />
      </Sheet>
    </>
  );
});

const Switches = observer(function Switches(): ReactElement {
  const engine = useEngine();
  const { downloads, ports } = engine;
  const switchFor = (option: DownloadOption, title: string, caption: string): ReactElement => (
    <SwitchRow
      {...{ title, caption }}
      value={downloads.isOn(option)}
      onChange={(on) => attempt(engine, downloads.setOption(option, on))}
    />
  );
  const watched = downloads.isOn('removeWatched') ? 0 : downloads.watchedIds.length;
  return (
    <>
      <Card flush>
        {switchFor('mobileData', 'Allow mobile data', 'Otherwise downloads wait for Wi-Fi')}
        <Divider />
        {switchFor(
          'keepAhead',
          `Keep the next ${CLASSES_AHEAD} classes`,
          'Downloads what you have not watched yet, as you go',
        )}
        <Divider />
        {switchFor(
          'removeWatched',
          'Remove once watched',
          watched > 0
            ? `Turning this on deletes ${plural(watched, 'watched class')} now`
            : 'Deletes a download after you finish the class',
        )}
      </Card>
      <Text variant="caption" tone="muted">
        {describeBackground(ports.backgroundTransfers, downloads.isOn('mobileData'))}
      </Text>
    </>
  );
});
