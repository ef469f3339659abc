import { SPEEDS } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useEngine } from '@/shell';
import { Sheet, SheetAction } from '@/ui';
import { formatSpeed } from './words';

export const SpeedSheet = observer(function SpeedSheet({ onClose }: { onClose: () => void }) {
  const { preferences } = useEngine().playback;
  return (
    <Sheet visible title="Speed" onClose={onClose}>
      <View role="radiogroup" aria-label="Speed">
        {SPEEDS.map((speed) => (
          <SheetAction
            key={speed}
            label={speed === 1 ? '1× (normal)' : formatSpeed(speed)}
            selected={speed === preferences.speed}
            onPress={() => {
              preferences.setSpeed(speed);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
});
