import { type Href, router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import {
  Badge,
  Card,
  Divider,
  formatLevel,
  type IconName,
  IconTile,
  ListRow,
  Screen,
  SectionTitle,
  Segmented,
  space,
  Text,
  useLargeText,
  useThemeChoice,
} from '@/ui';
import { DeletionRow } from './deletion-row';
import { SignOutRow } from './sign-out-row';

const LINKS: { title: string; icon: IconName; href: Href }[] = [
  { title: 'Downloads', icon: 'download', href: '/downloads' },
  { title: 'Progress', icon: 'stats-chart', href: '/progress' },
  { title: 'Notification settings', icon: 'notifications', href: '/notifications' },
];

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ProfileScreen(): ReactElement {
  const { choice, choose } = useThemeChoice();
  return (
    <Screen title="Profile">
      <StudentCard />
      <Card flush>
        {LINKS.map(({ title, icon, href }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <ListRow
              plain
              chevron
              title={title}
              leading={<IconTile icon={icon} size={32} />}
              onPress={() => router.push(href)}
            />
          </Fragment>
        ))}
      </Card>
      <SectionTitle>Theme</SectionTitle>
      <Segmented label="Theme" options={THEMES} value={choice} onChange={choose} />
      <SectionTitle>Account</SectionTitle>
      <Card flush>
        <SignOutRow />
        <Divider />
        <DeletionRow />
      </Card>
    </Screen>
  );
}

const StudentCard = observer(function StudentCard(): ReactElement {
  const { account, course } = useEngine();
  const { name, email, level } = account.student;
  const roomForInitials = !useLargeText();
  return (
    <Card>
      <View style={styles.person}>
        {roomForInitials && <IconTile text={initialsOf(name)} size={56} />}
        <View style={styles.words}>
          <Text variant="title">{name}</Text>
          <Text variant="caption" tone="muted">
            {email}
          </Text>
        </View>
      </View>
      <View style={styles.course}>
        {course.outline && <Badge tint="brand" label={course.outline.title} />}
        <Badge tint="neutral" label={formatLevel(level)} />
        {!account.enrolled && <Badge label="Enrolment ended" />}
      </View>
    </Card>
  );
});

function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  course: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
