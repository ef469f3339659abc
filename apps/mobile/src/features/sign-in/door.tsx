import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '@/shell';
import {
  Banner,
  Card,
  Icon,
  type IconName,
  makeStyles,
  radius,
  Screen,
  type ScreenProps,
  space,
  Text,
  useTheme,
} from '@/ui';

interface DoorProps extends Pick<ScreenProps, 'back'> {
  icon: IconName;
  title: string;
  caption: string;
  /** Whether the last request found no connection. */
  unreachable: boolean;
  children: ReactNode;
}

/** The frame that the screens before sign-in share: a mark, a title and one card. */
export const Door = observer(function Door(props: DoorProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const offline = useSession().device.network === 'none' || props.unreachable;
  return (
    <Screen gradient back={props.back}>
      <View style={styles.centre}>
        <View style={styles.heading}>
          <View style={styles.mark}>
            <Icon name={props.icon} size={34} tone="onPrimary" />
          </View>
          <Text role="heading" variant="display" center>
            {props.title}
          </Text>
          <Text color={tints.neutral.ink} center>
            {props.caption}
          </Text>
        </View>
        <Card style={styles.card}>
          {offline && (
            <Banner
              tint="due"
              icon="cloud-offline-outline"
              title="You're offline"
              message="Can't reach your college. Check your connection, then try again."
            />
          )}
          {props.children}
        </Card>
      </View>
    </Screen>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  centre: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xxl,
  },
  heading: { gap: space.xs },
  mark: {
    width: 68,
    height: 68,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.primary,
  },
  card: { gap: space.lg, padding: space.xl, borderRadius: radius.xxl },
}));
