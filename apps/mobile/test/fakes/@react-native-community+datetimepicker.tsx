import { View } from 'react-native';

interface PickerProps {
  value: Date;
  accessibilityLabel?: string;
  onValueChange: (event: object, date: Date) => void;
}

/** The dialog that Android has open. */
export const dialog = { current: null as PickerProps | null };

export const DateTimePickerAndroid = {
  open: (props: PickerProps) => void (dialog.current = props),
};

/** iOS's inline picker. Fire `valueChange` on it. */
export default function DateTimePicker(props: PickerProps) {
  return <View accessible {...props} />;
}
