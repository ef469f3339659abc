import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { Banner } from '@/ui';

/** Says when the list on screen may be out of date, or will not be there offline. */
export const ListingNotice = observer(function ListingNotice(): ReactElement | null {
  const { catalogue, device } = useEngine();
  const retry = { label: 'Try again', onPress: () => void catalogue.refresh() };
  if (catalogue.unsaved) {
    const message = "Couldn't save the catalogue for use offline. Free some space on this phone.";
    return <Banner tint="due" message={message} action={retry} />;
  }
  if (device.offline) {
    return <Banner icon="cloud-offline-outline" message="Offline. Showing the saved catalogue." />;
  }
  if (!catalogue.failure) return null;
  return <Banner message="Couldn't check for new courses." action={retry} />;
});
