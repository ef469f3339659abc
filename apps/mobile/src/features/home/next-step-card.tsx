import { type ClassOutline, percentOf } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { NoClasses } from '@/features/course';
import { useQuickStart } from '@/features/player';
import { useEngine } from '@/shell';
import {
  Card,
  formatClock,
  formatMinutes,
  Icon,
  type IconName,
  makeStyles,
  ProgressBar,
  radius,
  space,
  Text,
  useLargeText,
  useTheme,
  withFact,
} from '@/ui';

/** Home's main action: start, continue, or look back once the course is finished. */
export const NextStepCard = observer(function NextStepCard(): ReactElement | null {
  const step = useEngine().progress.nextStep;
  if (step.kind === 'enrolment-ended') return null;
  if (step.kind === 'start') return <ClassHero target={step.target} />;
  if (step.kind === 'continue') {
    return <ClassHero target={step.target} positionSec={step.positionSec} />;
  }
  if (step.kind === 'finished') {
    return (
      <Hero
        overline="Well done"
        title="You've watched every class"
        caption="Keep it fresh with your review list"
        icon="trophy"
        onPress={() => router.navigate('/review')}
      />
    );
  }
  return (
    <Card>
      <NoClasses />
    </Card>
  );
});

const ClassHero = observer(function ClassHero(props: {
  target: ClassOutline;
  /** Left out before the student's first class. */
  positionSec?: number;
}): ReactElement {
  const { target, positionSec } = props;
  const start = useQuickStart(target);
  const discipline = useEngine().course.disciplineById(target.disciplineId);
  const time = positionSec
    ? `${formatClock(positionSec)} of ${formatClock(target.durationSec)}`
    : formatMinutes(target.durationSec);
  return (
    <Hero
      overline={positionSec === undefined ? 'Start your first class' : 'Continue'}
      title={target.title}
      caption={discipline ? withFact(discipline.title, time) : time}
      icon="play"
      onPress={start}
    >
      {positionSec ? (
        <ProgressBar onPrimary percent={percentOf(positionSec, target.durationSec)} />
      ) : null}
    </Hero>
  );
});

interface HeroProps {
  overline: string;
  title: string;
  caption: string;
  icon: IconName;
  onPress: () => void;
  children?: ReactNode;
}

function Hero({ overline, title, caption, icon, onPress, children }: HeroProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const roomy = !useLargeText();
  return (
    <Card onPress={onPress} style={styles.hero}>
      <Text variant="caption" strong tone="onPrimary">
        {overline}
      </Text>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="title" tone="onPrimary">
            {title}
          </Text>
          <Text variant="caption" tone="onPrimaryMuted">
            {caption}
          </Text>
        </View>
        {roomy && (
          <View style={[styles.disc, icon === 'play' && styles.opticallyCentred]}>
            <Icon name={icon} size={24} color={colors.primary} />
          </View>
        )}
      </View>
      {children && <View style={styles.bar}>{children}</View>}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: { gap: 6, padding: space.xl, borderRadius: radius.xxl, backgroundColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
  opticallyCentred: { paddingLeft: 3 },
  bar: { marginTop: space.sm },
}));
