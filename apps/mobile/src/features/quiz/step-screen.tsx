import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProgressBar, Screen, space, Text } from '@/ui';

export type StepScroller = ComponentRef<typeof ScrollView>;

/** Where a step stands in a quiz or a round. */
export interface StepFrame {
  heading: string;
  /** What the step belongs to, such as its class. */
  caption: string;
  /** Left out for a step that stands alone. */
  percent?: number;
  onBack: () => void;
}

interface StepScreenProps {
  frame: StepFrame;
  footer: ReactNode;
  children: ReactNode;
  scroller?: Ref<StepScroller>;
}

/** One step of a quiz or a round: its place at the top, and its buttons under the thumb. */
export function StepScreen({ frame, footer, children, scroller }: StepScreenProps): ReactElement {
  return (
    <Screen scroll={false} onBack={frame.onBack} footer={footer}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.place}>
          <Text variant="caption" tone="muted">
            {frame.caption}
          </Text>
          <Text role="heading" variant="title">
            {frame.heading}
          </Text>
        </View>
        {frame.percent !== undefined && <ProgressBar percent={frame.percent} />}
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  place: { gap: space.xxs },
});
